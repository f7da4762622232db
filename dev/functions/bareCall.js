import * as v from 'valibot';
import { form } from '../../functions/src/domain/fields.js';

const idsUpTo = (length) => Array.from({ length }, (_, i) => `record-${i}`);

/** The benchmark's floor: one transaction that reads and writes small documents, and decides nothing. */
export const bareCall = {
  access: 'anyone',
  input: form({ reads: v.number(), writes: v.number() }),
  run: ({ store }, { reads, writes }) =>
    store.transact(async (tx) => {
      await tx.getMany('devBare', idsUpTo(reads));
      idsUpTo(writes).forEach((id) => tx.set('devBare', id, { updatedAt: Date.now() }));
    }),
};
