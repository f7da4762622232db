import { MAX_QTY } from '#domain/booking/inputs';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';

const listPromises = (pace) =>
  [
    { icon: 'calendar-outline', text: pace },
    { icon: 'play-skip-forward-outline', text: 'Skip before the cutoff and keep the credit' },
    { icon: 'people-outline', text: `Up to ${MAX_QTY} bowls a drop, to share at work` },
    { icon: 'bicycle-outline', text: 'To your desk, Monday to Saturday' },
  ].filter(({ text }) => text);

export default function PassPromises({ pace }) {
  return (
    <Stack gap={8} style={{ padding: 4 }}>
      {listPromises(pace).map(({ icon, text }) => (
        <Row key={icon}>
          <Icon name={icon} size={18} color="link" />
          <Text grow>{text}</Text>
        </Row>
      ))}
    </Stack>
  );
}
