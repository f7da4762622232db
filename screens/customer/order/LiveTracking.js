import { StyleSheet } from 'react-native';
import { pinOf } from '#domain/accounts/address';
import { riderInWords } from '#domain/fulfilment/arrival';
import { counted, timeRange } from '#domain/wording';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useTracking } from '../../../hooks/useTracking';
import RiderMap from './RiderMap';

const LIVE = { tone: 'good', icon: 'radio', label: 'Live' };
const UPDATING = { tone: 'warning', icon: 'sync', label: 'Location updating' };

function detailOf(rider, desk) {
  if (!rider) return 'Waiting to hear from their phone';
  if (!desk) return 'Pin your address for a closer estimate next time';
  return rider.otherDrops
    ? `${counted(rider.otherDrops, 'other drop')} on this trip`
    : 'Coming straight to you';
}

/** A delivery that is out: when it should come, and where its rider is. */
export default function LiveTracking({ delivery }) {
  const { rider, arrival } = useTracking(delivery);
  const desk = pinOf(delivery.address);
  return (
    <Card gap={4} testID="live-tracking" style={styles.card}>
      <Stack gap={0} style={styles.head}>
        <Row gap={6} justify="space-between" wrap>
          <Text type="heading" color="soft">
            {arrival.label}
          </Text>
          <Badge {...(rider ? LIVE : UPDATING)} />
        </Row>
        <Text type="display" maxFontSizeMultiplier={1.4}>
          {timeRange(arrival)}
        </Text>
      </Stack>
      {(rider || desk) && <RiderMap delivery={delivery} desk={desk} rider={rider} />}
      <ListRow
        icon="bicycle"
        title={riderInWords(delivery.riderName, arrival.km)}
        detail={detailOf(rider, desk)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 4 }, head: { marginBottom: 8 } });
