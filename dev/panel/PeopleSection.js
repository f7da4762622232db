import Row from '../../components/Row';
import Section from '../../components/Section';
import { useApis } from '../../context/PlatformContext';
import { firstNameOf } from '../../functions/src/domain/wording';
import { LOGINS } from '../logins';
import DevButton from './DevButton';

const ROLE_ICONS = { customer: 'person', kitchen: 'restaurant', rider: 'bicycle' };

export default function PeopleSection({ call, onDone }) {
  const { session } = useApis();

  async function signInAs(login) {
    const { token } = await call('devSignIn', { login });
    await session.signInWithToken(token);
    onDone();
  }

  return (
    <Section title="Sign in as">
      <Row gap={8} wrap>
        {Object.entries(LOGINS).map(([login, { name, role }]) => (
          <DevButton
            key={login}
            icon={ROLE_ICONS[role]}
            label={`${firstNameOf(name)}, ${role}`}
            onRun={() => signInAs(login)}
          />
        ))}
        <DevButton
          kind="outline"
          label="Someone new"
          onRun={() => session.signOut().then(onDone)}
        />
      </Row>
    </Section>
  );
}
