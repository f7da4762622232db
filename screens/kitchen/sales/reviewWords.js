import { rupees } from '#domain/wording';

const paidTwice = ({ product, amountPaise }) => ({
  title: 'Paid twice',
  story: `They paid ${rupees(amountPaise)} for a second ${product.name} while retrying. Ask whether they want it.`,
  ways: [
    {
      settledAs: 'kept',
      row: {
        icon: 'checkmark',
        tone: 'good',
        title: 'They keep the pass',
        detail: 'No money moves',
      },
      question: {
        title: 'Leave it with them?',
        message: 'You can still void it from their page.',
        yes: 'Yes, they keep it',
      },
    },
  ],
});

const accountClosed = (payment) => ({
  ...paidTwice(payment),
  title: 'Paid after leaving',
  story: `${rupees(payment.amountPaise)} arrived after they asked to delete their account. Refund it, unless they have come back.`,
});

const passErased = ({ product, amountPaise }) => ({
  story: `They paid ${rupees(amountPaise)} for ${product.name}, and the pass was then erased with their account.`,
  ways: [
    {
      settledAs: 'refunded',
      row: {
        icon: 'arrow-undo-outline',
        tone: 'warning',
        title: `I refunded ${rupees(amountPaise)}`,
        detail: 'A credit note records it',
      },
      question: {
        title: `Have you refunded ${rupees(amountPaise)}?`,
        message: "Send it from your payment provider's dashboard first.",
        yes: 'Yes, it is refunded',
      },
    },
    {
      settledAs: 'kept',
      row: {
        icon: 'checkmark',
        tone: 'good',
        title: 'Nothing is owed',
        detail: 'They had used it',
      },
      question: {
        title: 'Close it with no refund?',
        message: 'The sale stays in your register as it is.',
        yes: 'Yes, close it',
      },
    },
  ],
});

function wrongAmount({ product, amountPaise, receivedPaise }) {
  const [received, price] = [rupees(receivedPaise), rupees(amountPaise)];
  const gap = rupees(Math.abs(receivedPaise - amountPaise));
  const squared =
    receivedPaise > amountPaise ? `returned the extra ${gap}` : `collected the other ${gap}`;
  return {
    title: 'Wrong amount',
    story: `${received} came in for ${product.name}, on an order of ${price}. They have no pass for it yet.`,
    ways: [
      {
        settledAs: 'returned',
        row: {
          icon: 'arrow-undo-outline',
          tone: 'warning',
          title: `I returned ${received}`,
          detail: 'No pass and no invoice',
        },
        question: {
          title: `Have you returned ${received}?`,
          message:
            "Send it from your payment provider's dashboard first. We then tell the customer.",
          yes: 'Yes, it is returned',
        },
      },
      {
        settledAs: 'completed',
        row: {
          icon: 'ticket-outline',
          tone: 'good',
          title: `I ${squared}`,
          detail: 'They get the pass',
        },
        question: {
          title: `Have you ${squared}?`,
          message: `They get ${product.name} now, with an invoice for ${price}.`,
          yes: 'Yes, give the pass',
        },
      },
    ],
  };
}

const WORDS = {
  'paid-twice': paidTwice,
  'account-closed': accountClosed,
  'wrong-amount': wrongAmount,
};

/** What is wrong with a payment under review, and the `ways` to settle it without voiding a pass. */
export const reviewInWords = (payment, isRemoved) => ({
  ...WORDS[payment.problem](payment),
  ...(isRemoved && payment.passId && passErased(payment)),
});
