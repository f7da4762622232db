import { timeOf } from '#domain/calendar';
import { clockTime } from '#domain/wording';
import Icon from '../../../components/Icon';
import Message from '../../../components/Message';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { topicOf } from '../../../utils/messageTopics';

export default function InboxLine({ record: message, now, onOpen }) {
  const { next } = topicOf(message);
  return (
    <Touchable testID="message" onPress={() => onOpen(message)}>
      <Message message={message} unread={!message.read} when={clockTime(timeOf(message.createdAt))}>
        {next && now < message.staleAt && (
          <Row gap={2}>
            <Text type="label" color="link">
              {next}
            </Text>
            <Icon name="chevron-forward" size={14} color="link" />
          </Row>
        )}
      </Message>
    </Touchable>
  );
}
