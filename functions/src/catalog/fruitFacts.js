import { refuseStaleSave } from '../domain/catalog/revisions.js';
import { hasName } from '../domain/menuEditing/changes.js';
import { deleteFruitFactInput, fruitFactInput } from '../domain/menuEditing/inputs.js';
import { Refusal } from '../domain/refusal.js';
import { recordStaffAction } from '../platform/audit.js';
import { idForRequest } from '../platform/requestIds.js';

const saveFruitFact = (ctx, { id, requestId, revision, ...fact }) =>
  ctx.store.transact(async (tx) => {
    const factId = id ?? idForRequest(ctx.caller.uid, requestId);
    const facts = await tx.find(tx.query('fruitFacts'));
    const storedFact = facts.find((other) => other.id === factId);
    refuseStaleSave(storedFact, { requestId, revision }, 'fact');
    if (facts.filter(hasName(fact.name)).some((other) => other.id !== factId)) {
      throw new Refusal('taken', 'This fruit already has a fact', { field: 'name' });
    }
    const summary = `Saved the fact about ${fact.name}`;
    tx.set('fruitFacts', factId, { ...fact, revision: requestId });
    recordStaffAction(tx, ctx, { action: 'saveFruitFact', summary });
    return { factId, message: summary };
  });

const deleteFruitFact = (ctx, { factId }) =>
  ctx.store.transact(async (tx) => {
    const fact = await tx.get('fruitFacts', factId);
    if (!fact) return { message: 'That fact is deleted' };
    const summary = `Deleted the fact about ${fact.name}`;
    tx.remove('fruitFacts', factId);
    recordStaffAction(tx, ctx, { action: 'deleteFruitFact', summary });
    return { message: summary };
  });

export const fruitFactCalls = {
  saveFruitFact: { access: ['kitchen'], input: fruitFactInput, run: saveFruitFact },
  deleteFruitFact: { access: ['kitchen'], input: deleteFruitFactInput, run: deleteFruitFact },
};
