import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Row from '../../../components/Row';

const SCHEDULE_LABELS = {
  unscheduled: 'Pick your days',
  paused: 'Change or resume',
  lapsing: 'Save these meals',
  waiting: 'Open schedule',
};

function waysOn({ kind, type, pass, deliveryId }) {
  if (deliveryId) return [['See the order', 'Order', { deliveryId }]];
  if (kind in SCHEDULE_LABELS) return [[SCHEDULE_LABELS[kind], 'Schedule', { type }]];
  if (!pass) return [[`Buy a ${type} pass`, 'BuyPass', { type }]];
  return [
    [`Renew ${pass.name}`, 'Checkout', { productId: pass.productId }],
    ['Other passes', 'BuyPass', { type }],
  ];
}

/** The ways to act on a prompt. The first is a Button of `kind`. */
export default function PromptButtons({ prompt, kind, style }) {
  const navigation = useNavigation();
  return (
    <Row gap={8} wrap style={style}>
      {waysOn(prompt).map(([label, screen, params], i) => (
        <Button
          key={label}
          compact
          kind={i === 0 ? kind : 'quiet'}
          label={label}
          style={styles.button}
          onPress={() => navigation.navigate(screen, params)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
});
