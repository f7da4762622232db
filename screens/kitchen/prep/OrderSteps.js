import { nextStepOf } from '#domain/fulfilment/dispatch';
import { moveProblem } from '#domain/fulfilment/statusPath';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useNow } from '../../../hooks/useNow';
import { STEPS } from './steps';

/** The moves open to one unfinished order. */
export default function OrderSteps({ order, work, onNoRider }) {
  const now = useNow();
  const orders = [order];
  const { to } = nextStepOf(orders, now) ?? { to: 'preparing' };
  const problem = moveProblem(order, to, now);
  const buttonFor = (ending) => ({
    label: STEPS[ending].label,
    onPress: () => work.open({ kind: 'end', to: ending, orders }),
  });

  if (problem?.reason === 'no-rider') return <Button label="Assign a rider" onPress={onNoRider} />;
  if (problem) return <Notice icon="time-outline" message={`${problem.message}.`} />;
  return to === 'delivered' ? (
    <>
      <Button {...buttonFor('delivered')} />
      <Button kind="outline" {...buttonFor('failed')} />
    </>
  ) : (
    <Button
      needsConnection
      busy={work.moving}
      label={STEPS[to].label}
      onPress={() => work.move({ to, orders })}
    />
  );
}
