import { areaOf } from '../domain/catalog/pincodeDirectory.js';
import { Refusal } from '../domain/refusal.js';
import { MOST_PINCODES, pincodesInput, pincodesInWords } from '../domain/catalog/serviceArea.js';
import { recordStaffAction } from '../platform/audit.js';

// Each call names only what it changes, so two operators at once never undo each other.
const changeAreas = ({ store }, change) =>
  store.transact(async (tx) => change(tx, (await tx.peek('settings', 'serviceArea'))?.areas ?? []));

export const addPincodes = {
  access: ['kitchen'],
  input: pincodesInput,
  run: (ctx, { pincodes }) =>
    changeAreas(ctx, (tx, served) => {
      const added = pincodes.filter((pincode) => !served.some((area) => area.pincode === pincode));
      if (!added.length) return;
      const areas = [...served, ...added.map(areaOf)].sort((a, b) => a.pincode - b.pincode);
      if (areas.length > MOST_PINCODES) {
        throw new Refusal('too-many', `You can serve up to ${MOST_PINCODES} pincodes`, {
          field: 'pincodes',
        });
      }
      tx.swap('settings', 'serviceArea', { areas });
      const summary = `Added ${pincodesInWords(added)} to the service area`;
      recordStaffAction(tx, ctx, { action: 'addPincodes', summary });
    }),
};

/** Closes them to new addresses. Those already saved there keep getting their bowls. */
export const removePincodes = {
  access: ['kitchen'],
  input: pincodesInput,
  run: (ctx, { pincodes }) =>
    changeAreas(ctx, (tx, served) => {
      const areas = served.filter(({ pincode }) => !pincodes.includes(pincode));
      if (areas.length === served.length) return;
      tx.swap('settings', 'serviceArea', { areas });
      const summary = `Took ${pincodesInWords(pincodes)} out of the service area`;
      recordStaffAction(tx, ctx, { action: 'removePincodes', summary });
    }),
};
