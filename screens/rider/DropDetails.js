import { StyleSheet } from 'react-native';
import { pinOf } from '#domain/accounts/address';
import { bowlsInWords } from '#domain/booking/planWords';
import { dishNameOf } from '#domain/bowls';
import BowlBanner from '../../components/BowlBanner';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import PinMap from '../../components/PinMap';
import Stack from '../../components/Stack';
import StatusBadge from '../../components/StatusBadge';
import Text from '../../components/Text';
import ReachButtons from './ReachButtons';

export default function DropDetails({ drop }) {
  const { firstName, type, qty, status, dish, address, riderNote } = drop;
  const { line1, floorDesk, area, pincode } = address;
  const pin = pinOf(address);
  return (
    <>
      <Card gap={14}>
        <Stack gap={2}>
          {Boolean(floorDesk) && (
            <Text type="display" maxFontSizeMultiplier={1.5}>
              {floorDesk}
            </Text>
          )}
          <Text type="title">{line1}</Text>
          <Text color="soft">
            {area} {pincode}
          </Text>
        </Stack>
        {Boolean(riderNote) && (
          <Notice tone="warning" icon="chatbubble-ellipses" title={`${firstName} says`}>
            <Text type="strong" style={styles.note}>
              {riderNote}
            </Text>
          </Notice>
        )}
        <ReachButtons drop={drop} />
      </Card>
      <Card flush>
        <BowlBanner type={type} photoUrl={dish?.photoUrl} style={styles.banner}>
          <StatusBadge raised status={status} />
          <Stack gap={0}>
            <Text type="title">{bowlsInWords(qty, type)}</Text>
            <Text type="smallStrong">{dishNameOf(drop)}</Text>
          </Stack>
        </BowlBanner>
      </Card>
      {pin ? (
        <PinMap
          pins={[{ kind: 'desk', title: line1, ...pin }]}
          height={180}
          label={`Map of ${line1}`}
        />
      ) : (
        <Notice icon="map" message="This address has no pin. Directions look for it by name." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 104, justifyContent: 'center' },
  note: { marginTop: -6 },
});
