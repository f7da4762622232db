import { skipDelivery } from '#domain/booking/deliveryChanges';
import { forecastOf } from '#domain/booking/forecast';
import { lapseCausedBy, preview } from '#domain/booking/preview';
import { forecastInWords } from '#domain/booking/words';
import { counted, shortDate } from '#domain/wording';
import { useConfirm } from '../context/OverlayContext';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useBook } from './useBook';
import { useReportToast } from './useReportToast';

function lapseWarnings({ book, world }, { id: deliveryId, type }) {
  if (!lapseCausedBy(skipDelivery, book, world, { deliveryId })) return [];
  const after = preview(skipDelivery, book, world, { deliveryId });
  return [forecastInWords(forecastOf(after.book, after.world, type))];
}

/** `{ skip, unskip, cancel }` for one delivery, each a Button's `{ onPress, busy }`. */
export function useDeliveryActions(delivery) {
  const { deliveries } = useApis();
  const known = useBook().data;
  const confirm = useConfirm();
  const showReport = useReportToast();
  const skipping = useAction(deliveries.skip);
  const unskipping = useAction(deliveries.unskip);
  const cancelling = useAction(deliveries.cancel);
  const { id: deliveryId, date, qty } = delivery;

  async function putOffer({ offer, spare, message }) {
    const agreed = await confirm({
      icon: 'swap-horizontal',
      title: offer.question,
      message: `${message} ${offer.effect}`,
      yes: `Move ${counted(offer.qty - spare, 'credit')}`,
      no: spare ? `Get only ${counted(spare, 'bowl')}` : 'Leave it skipped',
    });
    if (agreed) unskip('take');
    else if (agreed === false && spare) unskip('cap');
  }

  function unskip(whenShort) {
    function onProblem(problem) {
      if (problem.offer) putOffer(problem);
      return Boolean(problem.offer);
    }
    unskipping.run({ deliveryId, whenShort }, { onDone: showReport, onProblem });
  }

  function skip() {
    const warnings = known ? lapseWarnings(known, delivery) : [];
    const action = { label: 'Undo', onPress: () => unskip('ask') };
    skipping.run(
      { deliveryId },
      { onDone: ({ message }) => showReport({ message, warnings, action }) },
    );
  }

  async function cancel() {
    const agreed = await confirm({
      danger: true,
      title: `Cancel ${shortDate(date)}?`,
      message: `You get ${counted(qty, 'credit')} back.`,
      yes: 'Cancel delivery',
      no: 'Keep it',
    });
    if (agreed) cancelling.run({ deliveryId }, { onDone: showReport });
  }

  return {
    skip: { onPress: skip, busy: skipping.pending },
    unskip: { onPress: () => unskip('ask'), busy: unskipping.pending },
    cancel: { onPress: cancel, busy: cancelling.pending },
  };
}
