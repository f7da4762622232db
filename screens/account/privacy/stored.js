import { INBOX_DAYS } from '#domain/inbox';

const UNTIL_DELETED = 'Until you delete your account';

const STORED = [
  {
    roles: ['customer', 'kitchen', 'rider'],
    icon: 'person',
    what: 'Your profile',
    holds: 'Name, number, e-mail and settings',
    why: 'To sign you in, and so that the kitchen can reach you. Between customers and riders, only first names are shown.',
    kept: UNTIL_DELETED,
  },
  {
    roles: ['customer'],
    icon: 'location',
    tone: 'fruit',
    what: 'Addresses',
    holds: 'Building, desk and map pin',
    why: "So that the rider finds you. They see it only until your drop ends. We read your phone's location only when you ask us to place the pin.",
    kept: UNTIL_DELETED,
  },
  {
    roles: ['customer'],
    icon: 'ticket',
    tone: 'salad',
    what: 'Passes and plans',
    holds: 'Credits, schedules and what you avoid',
    why: "To book your bowls, flag a dish that doesn't suit you, and show where every credit went.",
    kept: UNTIL_DELETED,
  },
  {
    roles: ['customer'],
    icon: 'bicycle',
    what: 'Deliveries',
    holds: 'Orders, ratings and problem reports',
    why: "To make the right bowls, and put things right when we don't.",
    kept: 'Orders stay, with nothing that says whose',
  },
  {
    roles: ['customer'],
    icon: 'receipt',
    tone: 'warning',
    what: 'Payments and invoices',
    holds: 'Amounts, invoices and credit notes',
    why: 'Tax records need them. An invoice shows your name, number, e-mail and address. Card and UPI details never reach us.',
    kept: 'Kept after your account is deleted',
  },
  {
    roles: ['rider'],
    icon: 'bicycle',
    tone: 'salad',
    what: 'Your drops',
    holds: 'What you carried, and how it ended',
    why: 'So that the kitchen knows who has each order, and can look into a problem.',
    kept: 'Your name goes with your account',
  },
  {
    roles: ['rider'],
    icon: 'navigate',
    tone: 'fruit',
    what: 'Your position',
    holds: 'The latest one, and only on a trip',
    why: 'So that a customer can see their bowl coming. We keep no trail of where you have been.',
    kept: 'Until each drop ends',
  },
  {
    roles: ['kitchen'],
    icon: 'pulse',
    tone: 'salad',
    what: 'Your activity',
    holds: 'What you changed or answered, and when',
    why: 'So that every change to an order, a credit or a price can be traced.',
    kept: 'Your name goes with your account',
  },
  {
    roles: ['customer', 'kitchen', 'rider'],
    icon: 'notifications',
    what: 'Notifications',
    holds: 'What we sent, and whether you read it',
    why: 'So that you can read them again, and never get one twice.',
    kept: `For ${INBOX_DAYS} days`,
  },
];

/** What is stored about someone with this role, in a person's words. */
export const storedAbout = (role) => STORED.filter(({ roles }) => roles.includes(role));
