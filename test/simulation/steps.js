import * as fc from 'fast-check';
import { anyStep } from '../support/bookingSteps.js';

const WEIGHTS = {
  ...{ saveSchedule: 10, skipDelivery: 6, unskipDelivery: 5, addExtraDelivery: 6, wait: 0 },
  ...{ changeDelivery: 4, cancelDelivery: 2, saveAddress: 2, deleteAddress: 1 },
  ...{ buy: 8, failToPay: 1, walkAway: 3, payWrongAmount: 1, payLate: 5 },
  ...{ rateDelivery: 2, reportProblem: 2, requestDeletion: 1, keepAccount: 1 },
  ...{ pack: 1, sendOut: 3, deliver: 2, failDrop: 3, endAsRider: 3, cancelOrder: 2 },
  ...{ makeGood: 2, answerReport: 2, extendPass: 2, voidPass: 3, settleReview: 2 },
  ...{ closeDay: 2, reopenDay: 1, retireOrRestoreSlot: 1, saveDish: 2, planDish: 2, runJob: 3 },
};

const mostly = (usual, weight, rare) => fc.oneof({ arbitrary: usual, weight }, rare);

// Two acts at once are most likely to collide when they are the same customer's.
const anyAct = fc.record({ dice: anyStep(WEIGHTS), seatsAway: fc.constantFrom(0, 0, 0, 1, 2) });

const step = fc.record({
  hoursLater: mostly(fc.constant(0), 5, fc.integer({ min: 1, max: 96 })),
  seat: fc.nat(11),
  acts: mostly(fc.tuple(anyAct), 3, fc.array(anyAct, { minLength: 2, maxLength: 3 })),
  repeat: mostly(fc.constant(null), 2, fc.constantFrom('at once', 'afterwards')),
});

/** In a step some time may pass, and then up to three things are done at once, perhaps twice. */
export const stepsOf = (seed, count) => fc.sample(step, { seed, numRuns: count, unbiased: true });
