import { useState } from 'react';
import { idsOf, slotsOf } from '#domain/fulfilment/prep';
import { counted, listed } from '#domain/wording';
import { STATUS_LOOKS } from '../../../components/StatusBadge';
import { useConfirm, useToast } from '../../../context/OverlayContext';
import { useMoveOrders } from '../../../hooks/usePrep';
import { STEPS } from './steps';

const ordersOf = ({ length }) => counted(length, 'order');

function questionFor({ to, orders }) {
  const slots = slotsOf(orders).map(({ label }) => label);
  const told = to === 'out_for_delivery' ? ' Each customer is told.' : '';
  return {
    icon: STATUS_LOOKS[to].icon,
    title: `${STEPS[to].label}?`,
    message: `${ordersOf(orders)} for ${listed(slots)}.${told} This can't be undone.`,
    yes: STEPS[to].label,
    no: 'Not yet',
  };
}

/** The sheet that is open over the prep list, and the ways to act on orders and report the result. */
export function useOrderWork(onFinished) {
  const [sheet, setSheet] = useState(null);
  const toast = useToast();
  const confirm = useConfirm();
  const mover = useMoveOrders();

  /** Gives the `onDone` of a call on `orders`. `done` reads as in "12 orders packed". */
  const reportOn = (orders, done) => (outcome) => {
    const summary = `${ordersOf(outcome.moved)} ${done}`;
    const isWhole = outcome.moved.length === orders.length;
    if (isWhole) toast({ message: summary, atTop: true });
    setSheet(isWhole ? null : { kind: 'outcome', orders, outcome, summary });
    onFinished();
  };

  const move = ({ orders, ...step }) =>
    mover.run(
      { ...step, deliveryIds: idsOf(orders) },
      { onDone: reportOn(orders, STEPS[step.to].done) },
    );

  // The step is fixed before the question, so a colleague's move meanwhile can't change its meaning.
  async function askToMove(step) {
    if (step.to === 'delivered') setSheet({ kind: 'end', ...step });
    else if (await confirm(questionFor(step))) move(step);
  }

  const close = () => setSheet(null);
  return { sheet, open: setSheet, close, move, askToMove, moving: mover.pending, reportOn };
}
