import { MAX_QTY } from '#domain/booking/inputs';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';

const PROMISES = {
  'play-skip-forward-outline': 'Skip before the cutoff and keep the credit',
  'people-outline': `Up to ${MAX_QTY} bowls a drop, to share at work`,
  'bicycle-outline': 'To your desk, Monday to Saturday',
};

export default function PassPromises() {
  return (
    <Stack gap={8} style={{ padding: 4 }}>
      {Object.entries(PROMISES).map(([icon, promise]) => (
        <Row key={icon}>
          <Icon name={icon} size={18} color="link" />
          <Text grow>{promise}</Text>
        </Row>
      ))}
    </Stack>
  );
}
