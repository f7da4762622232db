import * as v from 'valibot';
import { ALLERGENS } from '../bowls.js';
import { revision } from '../catalog/revisions.js';
import {
  bowlType,
  date,
  form,
  id,
  line,
  optional,
  requestId,
  text,
  typedNumber,
} from '../fields.js';

// A comma inside brackets, as in "Dressing (lemon, oil)", belongs to its entry.
const BETWEEN_ENTRIES = /\n|[,;](?![^(\n]*\))/;

const capitalised = (words) => words.charAt(0).toUpperCase() + words.slice(1);

const withoutRepeats = (entries) =>
  entries.filter(
    (entry, i) => entries.findIndex((one) => one.toLowerCase() === entry.toLowerCase()) === i,
  );

/** A list of short names, or one typed with commas or line breaks between them. */
const names = ({ each, all, most }) =>
  v.pipe(
    v.optional(v.union([v.string(), v.array(v.unknown())], `Enter the ${all}`), ''),
    v.maxLength(3000, `Keep it to ${most} ${all} or fewer`),
    v.transform((sent) => (Array.isArray(sent) ? sent : sent.split(BETWEEN_ENTRIES))),
    // Checked here, so that a fault in one entry is shown at the field that holds them all.
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const { success, output, issues } = v.safeParse(v.array(line(each, 60)), dataset.value);
      if (success) return withoutRepeats(output.filter(Boolean).map(capitalised));
      addIssue({ message: issues[0].message });
      return NEVER;
    }),
    v.maxLength(most, `Keep it to ${most} ${all} or fewer`),
  );

const flag = v.optional(v.boolean('Choose yes or no'), false);
const gramsOf = (what) => typedNumber(what, { min: 0, max: 300, decimals: 1 });
const days = v.optional(
  v.pipe(v.array(date(), 'Pick its days'), v.maxLength(366, 'Pick fewer days')),
  () => [],
);

export const dishInput = v.pipe(
  form({
    id: optional(id('Pick a dish')),
    requestId,
    revision,
    type: bowlType,
    name: text('the name', 50),
    photoUrl: optional(
      v.pipe(v.string('Choose a photo'), v.regex(/^photo\/[A-Za-z0-9]{1,128}$/, 'Choose a photo')),
    ),
    ingredients: v.pipe(
      names({ each: 'each ingredient', all: 'ingredients', most: 40 }),
      v.nonEmpty('Enter the ingredients'),
    ),
    fruitNames: names({ each: 'each fruit', all: 'fruits', most: 12 }),
    servingG: typedNumber('the serving', { min: 50, max: 1500 }),
    calories: typedNumber('the calories', { min: 1, max: 2000 }),
    proteinG: gramsOf('the protein'),
    carbsG: gramsOf('the carbs'),
    fatG: gramsOf('the fat'),
    fiberG: gramsOf('the fibre'),
    allergens: v.pipe(
      v.array(v.picklist(ALLERGENS, 'Pick allergens from the list'), 'Pick its allergens, if any'),
      v.transform((picked) => ALLERGENS.filter((allergen) => picked.includes(allergen))),
    ),
    jain: flag,
    seasonal: flag,
    addDates: days,
    dropDates: days,
  }),
  v.forward(
    v.check(
      ({ proteinG, carbsG, fatG, servingG }) => proteinG + carbsG + fatG <= servingG,
      'Protein, carbs and fat add up to more than this',
    ),
    ['servingG'],
  ),
);

export const deleteDishInput = form({
  itemId: id('Pick a dish'),
  replacementId: optional(id('Pick its replacement')),
});

export const planDishInput = form({
  date: date(),
  type: bowlType,
  itemId: optional(id('Pick a dish')),
});

export const copyWeekInput = form({
  from: date('Pick a week to copy'),
  to: date('Pick a week to fill'),
  replace: flag,
});

export const fruitFactInput = form({
  id: optional(id('Pick a fact')),
  requestId,
  revision,
  name: v.pipe(text('the fruit', 60), v.transform(capitalised)),
  season: optional(text('the season', 40)),
  fact: text('the fact', 240),
});

export const deleteFruitFactInput = form({ factId: id('Pick a fact') });
