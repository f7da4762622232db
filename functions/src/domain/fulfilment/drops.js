// A day's deliveries as their rider takes them round.
import * as v from 'valibot';
import { bowlsInWords } from '../booking/planWords.js';
import { BOWL_TYPES } from '../bowls.js';
import { deliveryIds } from './dispatch.js';
import { form, id } from '../fields.js';
import { areasOf, countOf, slotsOf } from './prep.js';
import { deliveredTo, failReason } from './statusPath.js';

const MOST_ON_A_TRIP = 200;
const deliveryId = id('Choose a drop');

export const tripInput = form({ deliveryIds: deliveryIds(MOST_ON_A_TRIP) });
export const dropInput = form({ deliveryId });
export const deliveredInput = form({ deliveryId, deliveredTo: v.nullish(deliveredTo, 'desk') });
export const failedInput = form({ deliveryId, failReason });

export const isPacked = ({ status }) => status === 'packed';
export const isOut = ({ status }) => status === 'out_for_delivery';
export const isReady = (drop) => isPacked(drop) || isOut(drop);

/** A drop that nobody ended is not followed past its day. */
export const isOnItsWay = (drop, today) => isOut(drop) && drop.date === today;

const urgencyOf = ({ orders }) => orders.some(isOut) + orders.some(isReady);

/** Each slot with its `buildings`: those on the trip, then those packed, then the rest, by area. */
export const roundsOf = (drops) =>
  slotsOf(drops).map((slot) => ({
    ...slot,
    buildings: areasOf(slot.orders)
      .flatMap(({ buildings }) => buildings)
      .sort((a, b) => urgencyOf(b) - urgencyOf(a)),
  }));

/** The others among `drops` that go to the same building in the same slot. */
export const neighboursOf = (drop, drops) =>
  roundsOf(drops)
    .flatMap(({ buildings }) => buildings)
    .find(({ orders }) => orders.includes(drop))
    ?.orders.filter((other) => other !== drop) ?? [];

/** What is in the bag: ["4 salads", "1 fruit bowl"] */
export const bagOf = (drops) =>
  BOWL_TYPES.map((type) => [countOf(drops.filter((drop) => drop.type === type)).bowls, type])
    .filter(([bowls]) => bowls)
    .map(([bowls, type]) => bowlsInWords(bowls, type));
