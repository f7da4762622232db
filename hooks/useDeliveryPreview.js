import { useState } from 'react';
import { preview } from '#domain/booking/preview';

/**
 * What an operation on one delivery would do, as `preview` gives it, once the book is `known`. Short
 * of credits, it holds the `offer` to take some from the schedule, and `whenShort` answers it.
 */
export function useDeliveryPreview(operation, known, input) {
  // A yes is to one effect only: if the offer changes, it is put again.
  const [agreedEffect, setAgreedEffect] = useState(null);
  if (!known) return null;
  const { book, world } = known;
  const capped = preview(operation, book, world, { ...input, whenShort: 'cap' });
  const offer = (capped.refusal ?? capped.report).offer ?? null;
  const taking = offer !== null && offer.effect === agreedEffect;
  return {
    ...(taking ? preview(operation, book, world, { ...input, whenShort: 'take' }) : capped),
    whenShort: taking ? 'take' : 'cap',
    offer,
    answerOffer: (agreed) => setAgreedEffect(agreed ? offer.effect : null),
  };
}
