import { useScreenReaderAlert } from '../hooks/useScreenReaderAlert';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function FieldError({ message }) {
  useScreenReaderAlert(message);
  if (!message) return null;
  return (
    <Row gap={6} align="flex-start">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text type="smallStrong" color="danger" role="alert" grow>
        {message}
      </Text>
    </Row>
  );
}
