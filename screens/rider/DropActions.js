import { StyleSheet } from 'react-native';
import { isOut, isPacked } from '#domain/fulfilment/drops';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import BigButton from './BigButton';
import StartTripButton from './StartTripButton';

/** The next step for a drop. `onEnd` gets 'delivered' or 'failed'. */
export default function DropActions({ drop, onEnd }) {
  if (isPacked(drop)) return <StartTripButton drops={[drop]} />;
  if (!isOut(drop)) return <Notice icon="restaurant" message="You can start once it's packed." />;
  return (
    <Row wrap>
      <BigButton
        needsConnection
        kind="danger"
        label="Failed"
        onPress={() => onEnd('failed')}
        style={styles.lesser}
      />
      <BigButton
        needsConnection
        icon="checkmark-circle"
        label="Delivered"
        onPress={() => onEnd('delivered')}
        style={styles.main}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ lesser: { flexGrow: 1 }, main: { flexGrow: 3 } });
