import { profileInput } from '#domain/accounts/profile';
import Button from '../../components/Button';
import ProfileFields from '../../components/ProfileFields';
import { useSaveProfile } from '../../hooks/useProfile';
import { useServerForm } from '../../hooks/useServerForm';

/** `known` is what Google told us of the person, if anything. */
export default function ProfileSetupForm({ known }) {
  const form = useServerForm({
    schema: profileInput,
    defaultValues: { name: known?.name ?? '', email: known?.email ?? '' },
    action: useSaveProfile(),
  });
  return (
    <>
      <ProfileFields form={form} />
      <Button label="Continue" needsConnection busy={form.pending} onPress={form.submit} />
    </>
  );
}
