import { StyleSheet } from 'react-native';
import { needsRider, nextStepOf } from '#domain/fulfilment/dispatch';
import { isOverdue } from '#domain/fulfilment/statusPath';
import { deadline } from '#domain/wording';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { getFontScale } from '../../../utils/fontScale';
import { STEPS } from './steps';

function whyWait(orders, step, now) {
  if (step) return isOverdue(orders[0], now) ? 'Tick orders to end them' : 'With the riders now';
  const firstCutoff = Math.min(...orders.map(({ cutoffAt }) => cutoffAt));
  return `Prep can start at ${deadline(firstCutoff, now)}`;
}

/** The work bar's main button, or why there is nothing to do yet. */
export default function NextStep({ orders, byHand, work, now, onNoRider }) {
  const step = nextStepOf(orders, now);

  // Ending a drop spends its credits for good, so it is never offered for a whole list unasked.
  if (!step || (step.to === 'delivered' && !byHand)) {
    return (
      <Text type="smallStrong" color="soft" align="center" grow>
        {whyWait(orders, step, now)}
      </Text>
    );
  }
  if (step.to === 'out_for_delivery' && step.orders.every(needsRider)) {
    return <Button compact label="Assign riders first" onPress={onNoRider} style={styles.button} />;
  }
  return (
    <Button
      compact
      needsConnection
      busy={work.moving}
      label={`${STEPS[step.to].label} · ${step.orders.length}`}
      onPress={() => work.askToMove(step)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 105 * getFontScale(), paddingHorizontal: 6 },
});
