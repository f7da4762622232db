// Every collection, with the ways in which it can hold something about a person. An export reads the
// table from the top, and a removal from the bottom, so that the profile is the last thing to go.
//
// find     yields the person's records, a page at a time
// section  their heading in the export; without one they are not exported
// show     a record as exported, where it also holds something of someone else's
// erase    the fields that replace a record's own, or null to delete it; without it the record is kept
import { isOpen } from '../domain/statuses.js';
import { findByCarriedDrops, withField, withOwnId } from './finders.js';

const DELETE = () => null;
const NOBODY = [];

const NO_ADDRESS = {
  label: 'Removed',
  line1: 'Address removed',
  floorDesk: null,
  area: 'Deleted accounts',
  pincode: '',
  lat: null,
  lng: null,
};

// A pass shares its id with its invoice, which names the buyer, so the links to passes go too.
const anonymousDelivery = (delivery, now) => ({
  userId: null,
  firstName: 'Former customer',
  address: NO_ADDRESS,
  addressId: null,
  scheduleId: null,
  passId: null,
  draws: [],
  riderNote: null,
  cancelNote: null,
  ...(isOpen(delivery, now) && {
    status: 'cancelled',
    cancelReason: 'account_closed',
    'statusTimes.cancelledAt': now,
  }),
});

function ownPartOfDrop({ date, slot, status, statusTimes, deliveredTo, failReason, calledAt }) {
  return { date, slot, status, statusTimes, deliveredTo, failReason, calledAt };
}

function reportWithoutStaff({ answeredBy, answererId, ...report }) {
  const { riderId, riderName, ...delivery } = report.delivery;
  return { ...report, delivery };
}

// What an operator typed about a customer comes after a colon.
const summaryWithoutNote = ({ summary, customerId }) =>
  customerId ? summary.split(': ')[0] : summary;

const kept = (section) => ({ find: withField('userId'), section });
const own = (section) => ({ ...kept(section), erase: DELETE });

export const HOLDINGS = {
  users: [{ find: withOwnId, section: 'profile', erase: DELETE }],
  dataRequests: [
    {
      ...own('dataRequests'),
      erase: ({ kind }, now) =>
        kind === 'delete' ? { userId: null, status: 'done', doneAt: now } : null,
    },
  ],
  exportParts: [{ ...own('earlierCopies'), find: withField('userId', ['userId', 'removeAt']) }],
  staffInvites: [{ find: withOwnId, section: 'staffInvitation', erase: DELETE }],
  addresses: [own('addresses')],
  passes: [own('passes')],
  creditEntries: [own('creditStatement')],
  schedules: [own('schedules')],
  books: [own('bookingIndex')],
  deliveries: [
    {
      ...own('deliveries'),
      show: ({ riderId, riderName, ...delivery }) => delivery,
      erase: anonymousDelivery,
    },
    {
      find: withField('riderId'),
      section: 'dropsYouCarried',
      show: ownPartOfDrop,
      erase: () => ({ riderId: null, riderName: null }),
    },
  ],
  riderLocations: [
    {
      find: findByCarriedDrops,
      section: 'yourPosition',
      show: ({ lat, lng, at }) => ({ lat, lng, at }),
      erase: DELETE,
    },
  ],
  reports: [
    { ...own('problemReports'), show: reportWithoutStaff },
    {
      find: withField('delivery.riderId'),
      section: 'reportsOnYourDrops',
      show: ({ topic, delivery }) => ({ date: delivery.date, topic }),
      erase: () => ({ 'delivery.riderId': null, 'delivery.riderName': null }),
    },
    {
      find: withField('answererId'),
      section: 'reportsYouAnswered',
      show: ({ topic, status, answeredAt }) => ({ topic, status, answeredAt }),
      erase: () => ({ answererId: null, answeredBy: 'The kitchen' }),
    },
  ],
  notifications: [own('notifications')],
  outbox: [own('notificationsNotYetSent')],
  staffActions: [
    {
      find: withField('customerId'),
      section: 'whatTheKitchenDidForYou',
      show: ({ staffId, ...action }) => action,
      erase: (action) => ({ customerId: null, summary: summaryWithoutNote(action) }),
    },
    {
      find: withField('staffId'),
      section: 'whatYouDidInTheKitchen',
      show: (action) => ({ summary: summaryWithoutNote(action), at: action.at }),
      erase: () => ({ staffId: null }),
    },
  ],
  payments: [{ ...kept('payments'), erase: () => ({ companyName: null, gstin: null }) }],
  invoices: [kept('invoices')],
  creditNotes: [kept('creditNotes')],
  invoiceFiles: [kept('invoicePdfs')],

  // These two hold only hashes, and Firestore expires them by `removeAt`.
  signInCodes: NOBODY,
  dailyCaps: NOBODY,

  announcements: NOBODY,
  announcementSteps: NOBODY,
  closedDays: NOBODY,
  coupons: NOBODY,
  creditNoteCounters: NOBODY,
  dishRatings: NOBODY,
  fruitFacts: NOBODY,
  invoiceCounters: NOBODY,
  jobRequests: NOBODY,
  menuChanges: NOBODY,
  menuDays: NOBODY,
  menuItems: NOBODY,
  outboxBundles: NOBODY,
  passProducts: NOBODY,
  photos: NOBODY,
  settings: NOBODY,
  slotLoads: NOBODY,
  timeSlots: NOBODY,
};

/** The table's entries in order, each with `pages(store, uid)` and its `collection`. */
export const holdings = () =>
  Object.entries(HOLDINGS).flatMap(([collection, entries]) =>
    entries.map(({ find, ...entry }) => ({
      ...entry,
      collection,
      pages: (store, uid) => find(store, collection, uid),
    })),
  );
