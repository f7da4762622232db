import { FAIL_REASONS } from '#domain/fulfilment/failReasons';
import { DELIVERED_TO } from '#domain/fulfilment/statusPath';

const ICONS = {
  desk: 'person',
  reception: 'business',
  security: 'shield-checkmark',
  not_there: 'person-remove',
  wrong_address: 'map',
  refused: 'hand-left',
  damaged: 'bandage',
  too_late: 'time',
  breakdown: 'rainy',
};

const optionsOf = (choices) =>
  Object.entries(choices).map(([value, { label }]) => ({
    value,
    title: label,
    icon: ICONS[value],
  }));

/** What a rider or an operator is asked on ending a drop, and the `field` that takes the answer. */
export const DROP_ENDINGS = {
  delivered: {
    question: 'Where was it left?',
    field: 'deliveredTo',
    options: optionsOf(DELIVERED_TO),
  },
  failed: { question: 'What went wrong?', field: 'failReason', options: optionsOf(FAIL_REASONS) },
};
