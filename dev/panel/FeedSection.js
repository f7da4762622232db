import { useEffect, useState } from 'react';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { useAccount } from '../../context/AccountContext';
import { phoneInWords } from '../../functions/src/domain/accounts/phone';
import { problemOf } from '../../utils/problem';
import { pretendSystem } from '../standIns/notifier';
import PushSwitch from './PushSwitch';

const ROW_BY_CHANNEL = {
  sms: ({ to, body }) => ({
    icon: 'chatbubble',
    title: `Text to ${phoneInWords(to)}`,
    detail: body,
  }),
  push: ({ to, body }, namesByUserId) => ({
    icon: 'notifications',
    title: `Push to ${namesByUserId[to] ?? 'a deleted account'}`,
    detail: `${body.title}\n${body.body}`,
  }),
  call: ({ to, body }) => ({
    icon: 'call',
    title: `Masked call to ${phoneInWords(to)}`,
    detail: `From ${phoneInWords(body.riderPhone)}`,
  }),
  mail: ({ to, body }) => ({
    icon: 'mail',
    title: `Mail to ${to}`,
    detail: [body.subject, ...body.attachments].join('\n'),
  }),
};

export default function FeedSection({ call, onDone }) {
  const uid = useAccount()?.uid;
  const [{ entries = [], namesByUserId, failure }, setFeed] = useState({});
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
            {...ROW_BY_CHANNEL[entry.channel](entry, namesByUserId)}
            onPress={tapOn(entry)}
          />
        ))}
        {!entries.length && <ListRow icon="file-tray" title="Nothing sent yet" detail={failure} />}
      </ListCard>
    </Section>
  );
}
