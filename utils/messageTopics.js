const TROUBLE = { icon: 'alert-circle', tone: 'warning' };
const MONEY_BACK = { icon: 'cash', tone: 'good' };

// By the start of a message's key. `next` is what a tap offers while the news is fresh, and
// `saidOn` lists the screens, besides the one it links to, that tell the same news themselves.
const TOPICS = {
  reminder: { icon: 'alarm', tone: 'info', next: 'Skip or change' },
  'dish-clash': TROUBLE,
  out_for_delivery: { icon: 'bicycle', tone: 'info', next: 'Track' },
  delivered: { icon: 'checkmark-circle', tone: 'good' },
  failed: { icon: 'close-circle', tone: 'danger' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  unbooked: { icon: 'calendar', tone: 'warning' },
  'place-freed': { icon: 'calendar', tone: 'good' },
  'slot-retired': { icon: 'time', tone: 'warning' },
  'schedule-off': { icon: 'calendar', tone: 'neutral' },
  bought: { icon: 'ticket', tone: 'good', saidOn: ['Checkout', 'Receipt'] },
  'paid-twice': TROUBLE,
  'wrong-amount': { ...TROUBLE, saidOn: ['Checkout'] },
  low: { icon: 'ticket', tone: 'warning', next: 'Renew' },
  lapsing: { icon: 'hourglass', tone: 'warning', next: 'Use them' },
  lapsed: { icon: 'hourglass', tone: 'neutral' },
  extended: { icon: 'ticket', tone: 'good' },
  'made-good': { icon: 'gift', tone: 'good' },
  refund: MONEY_BACK,
  returned: MONEY_BACK,
  answer: { icon: 'chatbubble-ellipses', tone: 'info' },
  export: { icon: 'download', tone: 'info' },
  announcement: { icon: 'megaphone', tone: 'fruit' },
};
const ANY_OTHER = { icon: 'notifications', tone: 'info' };

export const topicOf = ({ key }) =>
  TOPICS[Object.keys(TOPICS).find((start) => key.startsWith(start))] ?? ANY_OTHER;
