// The sentences in an operation's report.
import { BOWL_NAMES } from '../bowls.js';
import { counted, listed, shortDate } from '../wording.js';

/** "2 salads", "1 fruit bowl" */
export const bowlsInWords = (qty, type) =>
  counted(qty, BOWL_NAMES[type].one, BOWL_NAMES[type].many);

/** "1 credit is", "3 credits are" */
export const creditsAre = (credits) => counted(credits, 'credit is', 'credits are');

/** "Mon 11 Jan and Wed 13 Jan", from anything with a `date`. */
export const datesInWords = (dated) =>
  listed([...new Set(dated.map(({ date }) => shortDate(date)))]);

const fromFirst = (dated) =>
  dated.length > 2
    ? `${shortDate(dated[0].date)} and ${dated.length - 1} later days`
    : datesInWords(dated);

const UNBOOKED = {
  full: (gaps) =>
    `Full on ${datesInWords(gaps)}, so no credit is taken. We'll book it if a place frees up.`,
  closed: (gaps) => `The kitchen is closed on ${datesInWords(gaps)}, so no credit is taken.`,
  retired: () => "Your time slot isn't offered any more. Pick another to carry on.",
  'too-soon': (gaps) => `${datesInWords(gaps)} came too soon to book without asking you.`,
  'pass-ends': (gaps) => `Your pass ends before ${fromFirst(gaps)}.`,
  'no-credits': (gaps) => `No credits are left for ${fromFirst(gaps)}.`,
};

const KEPT = {
  full: (kept) => `The new slot is full on ${datesInWords(kept)}, so nothing changes then.`,
  'too-late': (kept) =>
    `The new slot is past its cutoff for ${datesInWords(kept)}, so nothing changes then.`,
  'by-hand': (kept) => `Your own changes to ${datesInWords(kept)} are kept.`,
  'past-cutoff': (kept) => `The cutoff has passed for ${datesInWords(kept)}, so that still comes.`,
  locked: (kept) =>
    `The cutoff has passed for ${datesInWords(kept)}, so that comes as it was booked.`,
};

const sentencesFrom = (wordsByReason) => (dated) =>
  Object.entries(wordsByReason).flatMap(([reason, words]) => {
    const those = dated.filter((one) => one.reason === reason);
    return those.length ? [words(those)] : [];
  });

/** A sentence for each reason in `[{ date, reason }]`, such as a schedule's `unbooked`. */
export const unbookedInWords = sentencesFrom(UNBOOKED);

export const keptInWords = sentencesFrom(KEPT);

export const cappedInWords = ({ date, qty }, wanted) =>
  `Not enough credits for ${wanted} bowls, so ${shortDate(date)} gets ${qty}.`;

export const planWarnings = ({ capped, unbooked, kept = [] }, wanted) => [
  ...keptInWords(kept),
  ...capped.map((short) => cappedInWords(short, wanted)),
  ...unbookedInWords(unbooked),
];
