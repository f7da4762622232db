import * as v from 'valibot';
import { isInCity } from '../city.js';
import { digits, form, id, line, optional, requestId, text } from '../fields.js';

export const MOST_ADDRESSES = 10;
export const TOO_MANY_ADDRESSES = `You can keep up to ${MOST_ADDRESSES} addresses. Delete one to add another.`;
export const OUT_OF_AREA = "We don't deliver here yet";

/** `{ lat, lng }`, or null for an address that was only typed. */
export const pinOf = ({ lat, lng }) =>
  Number.isFinite(lat) && Number.isFinite(lng) ? { lat, lng } : null;

const pincode = digits(6, 'Enter a 6-digit pincode');
export const isPincode = (typed) => v.is(pincode, typed);

const addressId = id('Choose an address');
const coordinate = optional(v.number('Place the pin on the map again'));
const pinIsUsable = ({ lat, lng }) => (lat === null && lng === null) || isInCity({ lat, lng });

export const addressInput = v.pipe(
  form({
    id: optional(addressId),
    label: text('the label', 24),
    line1: text('the building', 120),
    floorDesk: v.nullish(line('the floor and desk', 60), ''),
    pincode,
    area: text('the area', 60),
    lat: coordinate,
    lng: coordinate,
    requestId,
  }),
  v.forward(v.check(pinIsUsable, 'Place the pin inside Ahmedabad, or remove it'), ['lat']),
);

export const addressChoiceInput = form({ addressId });
export const addressDeletionInput = form({ addressId, replacementId: optional(addressId) });

/** The service area's entry for a pincode as typed, if we deliver there. */
export function servedAreaOf(serviceArea, typed) {
  const { output } = v.safeParse(pincode, typed);
  return serviceArea?.areas.find((area) => area.pincode === output);
}

/** "Office · 7th floor, desk 14" */
export const addressInWords = ({ label, floorDesk, line1 }) => `${label} · ${floorDesk || line1}`;

/** "Shivalik Shilp, Bodakdev 380054" */
export const streetInWords = (address) => `${address.line1}, ${address.area} ${address.pincode}`;
