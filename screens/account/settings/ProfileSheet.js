import { profileInput } from '#domain/accounts/profile';
import FormSheet from '../../../components/FormSheet';
import ProfileFields from '../../../components/ProfileFields';
import { useToast } from '../../../context/OverlayContext';
import { useProfile, useSaveProfile } from '../../../hooks/useProfile';
import { useServerForm } from '../../../hooks/useServerForm';

export default function ProfileSheet({ onClose }) {
  const { name, email } = useProfile();
  const toast = useToast();
  const form = useServerForm({
    schema: profileInput,
    defaultValues: { name, email: email ?? '' },
    action: useSaveProfile(),
    onDone() {
      onClose();
      toast({ message: 'Profile saved' });
    },
  });
  return (
    <FormSheet title="Your profile" form={form} submit={{ label: 'Save' }} onClose={onClose}>
      <ProfileFields form={form} />
    </FormSheet>
  );
}
