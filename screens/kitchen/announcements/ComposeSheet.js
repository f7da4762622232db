import { useWatch } from 'react-hook-form';
import { announcementForm, DESTINATIONS, LONGEST } from '#domain/messaging/announcements';
import { counted } from '#domain/wording';
import ChipGroup from '../../../components/ChipGroup';
import FormField from '../../../components/FormField';
import FormSheet from '../../../components/FormSheet';
import ListCard from '../../../components/ListCard';
import Message from '../../../components/Message';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useConfirm, useToast } from '../../../context/OverlayContext';
import { useAudience, useSendAnnouncement } from '../../../hooks/useAnnouncements';
import { useServerForm } from '../../../hooks/useServerForm';

const LINKS = [
  { value: null, label: 'Inbox' },
  ...Object.entries(DESTINATIONS).map(([value, label]) => ({ value, label })),
];

export default function ComposeSheet({ onClose }) {
  const confirm = useConfirm();
  const toast = useToast();
  const send = useSendAnnouncement();
  const readers = counted(useAudience().data, 'customer');

  async function sendIfSure(words, handlers) {
    const sure = await confirm({
      icon: 'megaphone',
      title: `Send to ${readers}?`,
      message: `“${words.title}” goes out now, and can't be taken back.`,
      yes: 'Send now',
      no: 'Keep editing',
    });
    if (sure) await send.run(words, handlers);
  }

  const form = useServerForm({
    schema: announcementForm,
    defaultValues: { title: '', body: '', link: null },
    action: { ...send, run: sendIfSure },
    onDone() {
      onClose();
      toast({ message: 'Your announcement is on its way' });
    },
  });
  const { title, body, link } = useWatch({ control: form.control });
  const preview = {
    key: 'announcement',
    title: title.trim() || 'Your headline',
    body: body.replace(/\s+/g, ' ').trim() || 'Your message',
  };

  return (
    <FormSheet
      title="New announcement"
      form={form}
      submit={{ label: `Send to ${readers}` }}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="title"
        next="body"
        label="Headline"
        hint={`${title.length} of ${LONGEST.title} characters`}
      />
      <FormField
        multiline
        form={form}
        name="body"
        label="Message"
        hint={`${body.length} of ${LONGEST.body} characters`}
      />
      <Stack gap={6}>
        <Text type="label">A tap opens</Text>
        <ChipGroup
          fill
          label="A tap opens"
          options={LINKS}
          value={link}
          onChange={(path) => form.setValue('link', path)}
        />
      </Stack>
      <Stack gap={6}>
        <Text type="label">What customers will see</Text>
        <ListCard testID="announcement-preview">
          <Message unread message={preview} when="Now" />
        </ListCard>
      </Stack>
    </FormSheet>
  );
}
