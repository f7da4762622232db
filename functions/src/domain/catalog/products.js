import * as v from 'valibot';
import { MAX_QTY } from '../booking/inputs.js';
import {
  bowlType,
  form,
  id,
  optional,
  requestId,
  text,
  typedNumber,
  typedRupees,
} from '../fields.js';
import { counted } from '../wording.js';
import { revision } from './revisions.js';

export const HIGHEST_PRICE_PAISE = 10_000_000;

export const productFields = {
  type: bowlType,
  name: text('the name', 30),
  meals: typedNumber('the meals', { min: 1, max: 200 }),
  validityDays: typedNumber('the days', { min: 1, max: 365 }),
  pricePaise: typedRupees('the price', { min: 100, max: HIGHEST_PRICE_PAISE }),
  active: v.boolean('Say whether the pass is on sale'),
};

const daysToEat = ({ meals }) => Math.ceil(meals / MAX_QTY);

export const productInput = v.pipe(
  form({ id: optional(id('Choose a pass')), ...productFields, requestId, revision }),
  v.forward(
    v.check(
      (product) => product.validityDays >= daysToEat(product),
      ({ input }) => `${input.meals} meals need at least ${counted(daysToEat(input), 'day')}`,
    ),
    ['validityDays'],
  ),
);
