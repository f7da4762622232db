import { useEffect, useState } from 'react';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { useAccount } from '../../context/AccountContext';
import { problemOf } from '../../utils/problem';
import { LOGINS } from '../logins';
import { pretendSystem } from '../standIns/notifier';
import PushSwitch from './PushSwitch';

const nameOf = (uid) =>
  Object.values(LOGINS).find((login) => login.uid === uid)?.name ?? 'a customer';

const ROW_BY_CHANNEL = {
  sms: ({ to, body }) => ({ icon: 'chatbubble', title: `Text to ${to}`, detail: body }),
  push: ({ to, body }) => ({
    icon: 'notifications',
    title: `Push to ${nameOf(to)}`,
    detail: `${body.title}\n${body.body}`,
  }),
  call: ({ to, body }) => ({
    icon: 'call',
    title: `Masked call to ${to}`,
    detail: `From ${body.riderPhone}`,
  }),
  mail: ({ to, body }) => ({
    icon: 'mail',
    title: `Mail to ${to}`,
    detail: [body.subject, ...body.attachments].join('\n'),
  }),
};

export default function FeedSection({ call, onDone }) {
  const uid = useAccount()?.uid;
  const [{ entries = [], failure }, setFeed] = useState({});
  useEffect(() => {
    call('devFeed').then(setFeed, (error) => setFeed({ failure: problemOf(error).message }));
  }, [call]);

  function tapOn({ channel, to, body }) {
    if (channel !== 'push' || to !== uid) return undefined;
    return () => {
      onDone();
      pretendSystem.tapPush(body);
    };
  }

  return (
    <Section title="Texts, pushes and mail">
      <ListCard>
        <PushSwitch />
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            {...ROW_BY_CHANNEL[entry.channel](entry)}
            onPress={tapOn(entry)}
          />
        ))}
        {!entries.length && <ListRow icon="file-tray" title="Nothing sent yet" detail={failure} />}
      </ListCard>
    </Section>
  );
}
