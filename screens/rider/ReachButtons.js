import { StyleSheet } from 'react-native';
import { isReady } from '#domain/fulfilment/drops';
import Row from '../../components/Row';
import { useToast } from '../../context/OverlayContext';
import { useServices } from '../../context/PlatformContext';
import { useCallCustomer } from '../../hooks/useDrops';
import BigButton from './BigButton';

const NO_MAPS = { tone: 'danger', message: "We couldn't open a maps app on this phone." };

export default function ReachButtons({ drop }) {
  const { openDirections } = useServices();
  const toast = useToast();
  const call = useCallCustomer();
  const onDone = () =>
    toast({ message: `Your phone will ring. Answer to reach ${drop.firstName}.` });

  return (
    <Row wrap>
      <BigButton
        kind="soft"
        icon="navigate"
        label="Directions"
        onPress={() => openDirections(drop.address).catch(() => toast(NO_MAPS))}
        style={styles.half}
      />
      {isReady(drop) && (
        <BigButton
          needsConnection
          kind="soft"
          icon="call"
          label="Call"
          aria-label={`Call ${drop.firstName}`}
          busy={call.pending}
          onPress={() => call.run(drop.id, { onDone })}
          style={styles.half}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '40%' } });
