import { useEffect, useState } from 'react';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { problemOf } from '../../utils/problem';
import { LOGINS } from '../logins';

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

export default function FeedSection({ call }) {
  const [{ entries = [], failure }, setFeed] = useState({});
  useEffect(() => {
    call('devFeed').then(setFeed, (error) => setFeed({ failure: problemOf(error).message }));
  }, [call]);

  return (
    <Section title="Texts, pushes and mail">
      <ListCard>
        {entries.map((entry) => (
          <ListRow key={entry.id} {...ROW_BY_CHANNEL[entry.channel](entry)} />
        ))}
        {!entries.length && <ListRow icon="file-tray" title="Nothing sent yet" detail={failure} />}
      </ListCard>
    </Section>
  );
}
