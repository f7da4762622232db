import { useState } from 'react';
import Disclosure from '../../../components/Disclosure';
import ListCard from '../../../components/ListCard';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { useRole } from '../../../hooks/useProfile';
import Cutoffs from './Cutoffs';
import SupportCard from './SupportCard';
import { CREDIT_TOPICS, RIDER_TOPICS } from './topics';

const BY_ROLE = {
  customer: { title: 'How credits work', topics: CREDIT_TOPICS },
  kitchen: { title: 'What we tell customers', topics: CREDIT_TOPICS },
  rider: { title: 'On the road', topics: RIDER_TOPICS },
};

export default function HelpScreen() {
  const { title, topics } = BY_ROLE[useRole()];
  const [opened, setOpened] = useState(topics[0]);
  return (
    <Screen title="Help">
      <SupportCard />
      <Section title={title}>
        <ListCard>
          {topics.map((topic) => (
            <Disclosure
              key={topic.question}
              icon={topic.icon}
              tone={topic.tone}
              title={topic.question}
              open={topic === opened}
              onPress={() => setOpened(topic === opened ? null : topic)}
            >
              <Text color="soft">{topic.answer}</Text>
              {topic.withCutoffs && <Cutoffs />}
            </Disclosure>
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
