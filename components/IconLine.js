import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function IconLine({ icon, color, text }) {
  return (
    <Row gap={8} align="flex-start">
      <Icon name={icon} size={18} color={color} />
      <Text type="small" grow>
        {text}
      </Text>
    </Row>
  );
}
