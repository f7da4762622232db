import { SHARE_EVERY } from '#domain/fulfilment/arrival';
import { MAX_QTY } from '#domain/booking/inputs';
import { GRACE_DAYS } from '#domain/booking/ourFault';
import { WINDOW_DAYS } from '#domain/booking/planner';
import { SECOND } from '#domain/calendar';
import { RECHECK_DAYS } from '#domain/billing/checkout';
import { REPORT_DAYS } from '#domain/support/feedback';

export const CREDIT_TOPICS = [
  {
    icon: 'ticket',
    tone: 'salad',
    question: 'When is a credit used?',
    answer: `One credit is one bowl. We set it aside when a delivery is booked, which your schedule does ${WINDOW_DAYS} days ahead. It is spent only at the cutoff. Open a pass in Wallet to see where each one went.`,
  },
  {
    icon: 'play-skip-forward',
    tone: 'fruit',
    question: 'How late can I skip?',
    answer:
      'Skip, change or cancel until the cutoff, and the credit comes straight back. After that the kitchen has counted your bowl.',
    withCutoffs: true,
  },
  {
    icon: 'airplane',
    question: "What if I'm away?",
    answer:
      'Pause your schedule for those dates. Their credits come back, and it starts again by itself. A pause does not move the last day of your pass.',
  },
  {
    icon: 'people',
    tone: 'salad',
    question: 'Can I share my pass?',
    answer: `Yes. One delivery can bring up to ${MAX_QTY} bowls, at a credit each. Salad credits are for salads, and fruit credits for fruit bowls.`,
  },
  {
    icon: 'hourglass',
    tone: 'warning',
    question: 'Do credits expire?',
    answer:
      'A pass is good to the end of its last day, and what is left then lapses. We warn you first, and suggest how to use them. With two passes, the one that ends sooner pays first.',
  },
  {
    icon: 'heart',
    tone: 'fruit',
    question: 'What if a delivery goes wrong?',
    answer: `If it was our fault, or we had to close, you get the credits again on a free pass that lasts at least ${GRACE_DAYS} days longer. If nobody was there, the address was wrong or it was refused, the credit is spent. You can report a problem from the order for ${REPORT_DAYS} days.`,
  },
  {
    icon: 'card',
    question: 'I paid, but have no pass',
    answer: `UPI money sometimes reaches us late. We keep checking for ${RECHECK_DAYS} days, and the pass appears by itself. If you end up paying twice, keep both passes or ask us to refund the unused one.`,
  },
];

export const RIDER_TOPICS = [
  {
    icon: 'bicycle',
    tone: 'salad',
    question: "Why can't I start a trip?",
    answer:
      'A trip needs a packed drop, a connection, and location switched on and allowed for Katori.',
  },
  {
    icon: 'navigate',
    question: 'Who sees where I am?',
    answer: `Only a customer whose bowl you are carrying. Your position is sent every ${SHARE_EVERY / SECOND} seconds, and deleted when their drop ends.`,
  },
  {
    icon: 'call',
    tone: 'fruit',
    question: "I can't find the customer",
    answer:
      "Call them from the drop. Neither of you sees the other's number. You can leave the bowl at reception or with security, and say so when you mark it delivered.",
  },
  {
    icon: 'alert-circle',
    tone: 'warning',
    question: "What if I can't deliver?",
    answer:
      'Mark the drop failed and pick the true reason, because it decides whether the customer gets their credit back.',
  },
];
