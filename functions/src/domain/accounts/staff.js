import * as v from 'valibot';
import { form, id, optional, wholeNumber } from '../fields.js';
import { mobileNumber, phoneInWords } from './phone.js';
import { counted } from '../wording.js';

export const STAFF_ROLES = {
  kitchen: { title: 'Operator', one: 'an operator', can: 'Can change everything' },
  rider: { title: 'Rider', one: 'a rider', can: 'Can see only their own drops' },
};

export const roleGrantInput = form({
  phone: mobileNumber,
  role: v.picklist(Object.keys(STAFF_ROLES), 'Choose operator or rider'),
  evenIfCustomer: v.nullish(v.boolean('Answer yes or no'), false),
});

export const roleRemovalInput = form({ userId: id('Choose someone on the staff') });

const LOST_PLACE = 'Open the activity again from the top.';
export const activityPageInput = form({
  after: optional(form({ at: wholeNumber(0, Date.UTC(9999), LOST_PLACE), id: id(LOST_PLACE) })),
});

/** Someone who has never signed in is known only by their number. */
export const staffNameOf = ({ name, phone }) => name ?? phoneInWords(phone);

/** What becomes of a rider's unfinished drops when they stop riding. Empty if they have none. */
export const dropsFateInWords = ({ waiting, out }) =>
  [
    waiting > 0 && `${counted(waiting, 'drop')} in the kitchen will need another rider.`,
    out > 0 && `${counted(out, 'drop')} on the road must be reassigned in the prep list.`,
  ]
    .filter(Boolean)
    .join(' ');

/** What joining the staff means for a customer with `meals` still to come. */
export const passesFateInWords = (name, meals) =>
  meals > 0
    ? `${name} is a customer with ${counted(meals, 'meal')} to go. Passes and schedules keep running, but staff can't skip, book or buy. A second number avoids this.`
    : `${name} is a customer, and can't buy or book while on the staff. Their history is kept.`;
