import { riderInWords } from '#domain/fulfilment/arrival';
import { timeRange } from '#domain/wording';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useTracking } from '../../../hooks/useTracking';

export default function LiveArrival({ delivery }) {
  const { rider, arrival } = useTracking(delivery);
  return (
    <Stack gap={0}>
      <Text type="strong">{arrival.label} today</Text>
      <Text>{timeRange(arrival)}</Text>
      <Text type="smallStrong" color={delivery.type}>
        {rider ? riderInWords(delivery.riderName, arrival.km) : 'Location updating'}
      </Text>
    </Stack>
  );
}
