import { useState } from 'react';
import { likelyType, suggestedExtra, usableAddressId } from '#domain/booking/suggestions';
import { BOWL_TYPES } from '#domain/bowls';
import { isDate } from '#domain/calendar';

/**
 * The extra on screen: what the customer chose, and suggestions for the rest. These are made again
 * only for a new day or bowl, so a passing cutoff or a filling slot never swaps the time unnoticed.
 */
export function useExtraDraft(book, world, asked) {
  const complete = (wish) => ({ wish, extra: suggestedExtra(book, world, wish) });
  const [{ wish, extra }, setDraft] = useState(() =>
    complete({
      type: BOWL_TYPES.includes(asked.type) ? asked.type : likelyType(book, world.now),
      date: isDate(asked.date) ? asked.date : undefined,
    }),
  );

  function choose(name, value) {
    const next = { ...wish, [name]: value };
    const startsOver = name === 'type' || name === 'date';
    setDraft(startsOver ? complete(next) : { wish: next, extra: { ...extra, [name]: value } });
  }

  const shown = { ...extra, addressId: usableAddressId(world, extra.addressId) };
  return {
    extra: shown,
    bind: (name) => ({ value: shown[name], onChange: (value) => choose(name, value) }),
  };
}
