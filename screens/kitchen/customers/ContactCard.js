import { dateOf } from '#domain/calendar';
import { phoneInWords } from '#domain/accounts/phone';
import { firstNameOf, fullDate } from '#domain/wording';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useReach } from '../../../hooks/useReach';

export default function ContactCard({ contact }) {
  const { name, phone, email, createdAt, deletionRequestedAt } = contact;
  const { call } = useReach();

  return (
    <Card>
      <Row gap={12}>
        <Avatar name={name} size={52} />
        <Stack gap={1} grow>
          <Text type="title" role="heading" aria-level={2}>
            {name}
          </Text>
          <Text type="small" color="soft">
            Joined {fullDate(dateOf(createdAt))}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <Row gap={12}>
        <Stack gap={0} grow>
          <Text type="strong" selectable>
            {phone ? phoneInWords(phone) : 'No mobile number'}
          </Text>
          {Boolean(email) && (
            <Text type="small" color="soft" selectable>
              {email}
            </Text>
          )}
        </Stack>
        {Boolean(phone) && (
          <IconButton
            tinted
            icon="call"
            color="link"
            label={`Call ${firstNameOf(name)}`}
            onPress={() => call(phone)}
          />
        )}
      </Row>
      {Boolean(deletionRequestedAt) && (
        <Notice
          tone="warning"
          message={`Asked on ${fullDate(dateOf(deletionRequestedAt))} for their account to be deleted`}
        />
      )}
    </Card>
  );
}
