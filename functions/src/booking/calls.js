import * as deliveries from '../domain/booking/deliveryChanges.js';
import * as inputs from '../domain/booking/inputs.js';
import * as schedules from '../domain/booking/scheduleChanges.js';
import { refuseIfLeaving } from '../platform/caller.js';
import { idForRequest } from '../platform/requestIds.js';
import { changeBook } from './changeBook.js';
import { planningNeeds } from './world.js';

function changeOwnBook(ctx, operation, input, needs) {
  const { type, deliveryId } = input;
  return ctx.store.transact((tx) =>
    changeBook(ctx, tx, {
      scope: { userId: ctx.caller.uid, type, deliveryIds: deliveryId ? [deliveryId] : [] },
      needs: needs && ((book, world) => needs(book, world, input)),
      operation(book, world) {
        // A deletion request may have landed since this call was let in.
        if (world.customer) refuseIfLeaving(world.customer);
        return operation(book, world, input);
      },
    }),
  );
}

const customerCall = (schema, operation, needs) => ({
  access: ['customer'],
  input: schema,
  run: (ctx, input) => changeOwnBook(ctx, operation, input, needs),
});

const runningNeeds = (book, world) => planningNeeds(book, world);

const savingNeeds = (book, world, input) => planningNeeds(book, world, [inputs.settingsOf(input)]);

const unskipNeeds = (book, _world, { deliveryId }) => ({
  places: book.deliveries.filter(({ id }) => id === deliveryId),
  addressIds: [],
});

const changeNeeds = (book, _world, { deliveryId, slotId, addressId }) => ({
  places: book.deliveries
    .filter((delivery) => delivery.id === deliveryId && slotId && slotId !== delivery.slotId)
    .map(({ date }) => ({ date, slotId })),
  addressIds: addressId ? [addressId] : [],
});

const addExtraDelivery = {
  access: ['customer'],
  input: inputs.extraInput,
  run(ctx, input) {
    // Hashed, since a delivery outlives its customer's account and must not name them.
    const deliveryId = idForRequest(ctx.caller.uid, input.requestId);
    const needs = () => ({ places: [input], addressIds: [input.addressId] });
    return changeOwnBook(ctx, deliveries.addExtraDelivery, { ...input, deliveryId }, needs);
  },
};

export const calls = {
  saveSchedule: customerCall(inputs.scheduleInput, schedules.saveSchedule, savingNeeds),
  pauseSchedule: customerCall(inputs.pauseInput, schedules.pauseSchedule, runningNeeds),
  resumeSchedule: customerCall(inputs.scheduleTypeInput, schedules.resumeSchedule, runningNeeds),
  stopSchedule: customerCall(inputs.scheduleTypeInput, schedules.stopSchedule),
  skipDelivery: customerCall(inputs.deliveryInput, deliveries.skipDelivery),
  unskipDelivery: customerCall(inputs.unskipInput, deliveries.unskipDelivery, unskipNeeds),
  changeDelivery: customerCall(inputs.changeInput, deliveries.changeDelivery, changeNeeds),
  cancelDelivery: {
    access: ['customer'],
    input: inputs.deliveryInput,
    run: (ctx, input) =>
      changeOwnBook(ctx, deliveries.cancelDelivery, { ...input, person: ctx.caller.user }),
  },
  addExtraDelivery,
};
