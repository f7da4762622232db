import { useState } from 'react';
import { phoneInWords } from '#domain/accounts/phone';
import AddPhoneSheet from '../../../components/AddPhoneSheet';
import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useToast } from '../../../context/OverlayContext';
import { useProfile } from '../../../hooks/useProfile';
import { useIdentity, useLinkGoogle } from '../../../hooks/useSession';

const ADD = { label: 'Add', kind: 'soft', compact: true, needsConnection: true };

export default function SignInMethods() {
  const { phone } = useProfile();
  const google = useIdentity().data?.google;
  const link = useLinkGoogle();
  const toast = useToast();
  const [addingPhone, setAddingPhone] = useState(false);
  const onDone = (linked) => linked && toast({ tone: 'good', message: 'Google account added' });

  return (
    <Section title="Ways to sign in">
      <ListCard>
        <ListRow icon="call" title="Mobile" detail={phone ? phoneInWords(phone) : 'Not added'}>
          {!phone && (
            <Button {...ADD} aria-label="Add mobile number" onPress={() => setAddingPhone(true)} />
          )}
        </ListRow>
        <ListRow
          icon="logo-google"
          title="Google"
          detail={google === null ? 'Not added' : google?.email}
        >
          {google === null && (
            <Button
              {...ADD}
              aria-label="Add Google account"
              busy={link.pending}
              onPress={() => link.run(null, { onDone })}
            />
          )}
        </ListRow>
      </ListCard>
      {addingPhone && <AddPhoneSheet onClose={() => setAddingPhone(false)} />}
    </Section>
  );
}
