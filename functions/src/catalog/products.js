import { productInput } from '../domain/catalog/products.js';
import { refuseStaleSave } from '../domain/catalog/revisions.js';
import { Refusal } from '../domain/refusal.js';
import { counted, rupees } from '../domain/wording.js';
import { recordStaffAction } from '../platform/audit.js';
import { saveListed } from './saveListed.js';

function summaryOf(before, { name, meals, validityDays, pricePaise, active }) {
  const was =
    before && before.pricePaise !== pricePaise ? ` (was ${rupees(before.pricePaise)})` : '';
  const terms = `${counted(meals, 'meal')} in ${counted(validityDays, 'day')} for ${rupees(pricePaise)}${was}`;
  return `${before ? 'Edited' : 'Added'} the pass ${name}: ${terms}${active ? '' : ', off sale'}`;
}

/** Orders and passes carry their own copy of a product, so no edit reaches them. */
export const saveProduct = {
  access: ['kitchen'],
  input: productInput,
  async run(ctx, { id, requestId, revision, ...product }) {
    const productId = await saveListed(ctx, 'passProducts', { id, requestId }, (tx, found) => {
      refuseStaleSave(found.before, { requestId, revision }, 'pass');
      const sameName = ({ name }) => name.toLowerCase() === product.name.toLowerCase();
      if (product.active && found.others.some(sameName)) {
        throw new Refusal('taken', 'Another pass on sale has this name', { field: 'name' });
      }
      tx.set('passProducts', found.id, { ...product, revision: requestId });
      recordStaffAction(tx, ctx, {
        action: 'saveProduct',
        summary: summaryOf(found.before, product),
      });
    });
    return { productId };
  },
};
