import { INBOX_DAYS } from '#domain/messaging/inbox';

/** How long a thing can be `kept`. */
export const SPANS = {
  withAccount: { title: 'Until you delete your account', icon: 'person-circle', tone: 'good' },
  briefly: { title: 'Only for a while', icon: 'hourglass', tone: 'info' },
  afterwards: {
    title: "In the kitchen's records, after you leave",
    icon: 'archive',
    tone: 'warning',
  },
};

const STORED = [
  {
    roles: ['customer', 'kitchen', 'rider'],
    icon: 'person',
    what: 'Your profile',
    holds: 'Name, number, e-mail and settings',
    why: 'To sign you in, and so that the kitchen can reach you. Between customers and riders, only first names are shown.',
    kept: 'withAccount',
  },
  {
    roles: ['customer'],
    icon: 'location',
    tone: 'fruit',
    what: 'Addresses',
    holds: 'Building, desk and map pin',
    why: "So that the rider finds you. They see it only until your drop ends. We read your phone's location only when you ask us to place the pin.",
    kept: 'withAccount',
  },
  {
    roles: ['customer'],
    icon: 'ticket',
    tone: 'salad',
    what: 'Passes and plans',
    holds: 'Credits, schedules and what you avoid',
    why: "To book your bowls, flag a dish that doesn't suit you, and show where every credit went.",
    kept: 'withAccount',
  },
  {
    roles: ['customer'],
    icon: 'bicycle',
    what: 'Deliveries',
    holds: 'Orders, ratings and problem reports',
    why: "To make the right bowls, and put things right when we don't. Once you leave, orders stay with nothing that says whose.",
    kept: 'afterwards',
  },
  {
    roles: ['customer'],
    icon: 'receipt',
    tone: 'warning',
    what: 'Payments and invoices',
    holds: 'Amounts, invoices and credit notes',
    why: 'Tax records need them. An invoice shows your name, number, e-mail and address. Card and UPI details never reach us.',
    kept: 'afterwards',
  },
  {
    roles: ['rider'],
    icon: 'bicycle',
    tone: 'salad',
    what: 'Your drops',
    holds: 'What you carried, and how it ended',
    why: 'So that the kitchen knows who has each order, and can look into a problem. Your name comes off them when you leave.',
    kept: 'afterwards',
  },
  {
    roles: ['rider'],
    icon: 'navigate',
    tone: 'fruit',
    what: 'Your position',
    holds: 'The latest one, and only on a trip',
    why: 'So that a customer can see their bowl coming. It goes as each drop ends, and we keep no trail of where you have been.',
    kept: 'briefly',
  },
  {
    roles: ['kitchen'],
    icon: 'pulse',
    tone: 'salad',
    what: 'Your activity',
    holds: 'What you changed or answered, and when',
    why: 'So that every change to an order, a credit or a price can be traced. Your name comes off it when you leave.',
    kept: 'afterwards',
  },
  {
    roles: ['customer', 'kitchen', 'rider'],
    icon: 'notifications',
    what: 'Notifications',
    holds: 'What we sent, and whether you read it',
    why: `So that you can read them again, and never get one twice. Each goes after ${INBOX_DAYS} days.`,
    kept: 'briefly',
  },
];

/** What is stored about someone with this role, in a person's words. */
export const storedAbout = (role) => STORED.filter(({ roles }) => roles.includes(role));
