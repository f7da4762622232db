import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import CardStrip from '../../../components/CardStrip';
import Disclosure from '../../../components/Disclosure';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { useRole } from '../../../hooks/useProfile';
import PrivacyPolicyLink from './PrivacyPolicyLink';
import PrivacyPromise from './PrivacyPromise';
import { SPANS, storedAbout } from './stored';

export default function WhatWeStoreScreen({ navigation: { navigate } }) {
  const stored = storedAbout(useRole());
  const { tones } = useTheme();
  const [opened, setOpened] = useState(null);
  return (
    <Screen title="What we store">
      <PrivacyPromise />
      <Section title="How long we keep it" aside="Tap to see why">
        {Object.entries(SPANS).map(([span, { title, icon, tone }]) => (
          <Card key={span} flush>
            <CardStrip tone={tone}>
              <Icon name={icon} size={16} color={tones[tone].ink} />
              <Text type="label" color={tones[tone].ink} role="heading" aria-level={3} grow>
                {title}
              </Text>
            </CardStrip>
            <View style={styles.rows}>
              {stored
                .filter(({ kept }) => kept === span)
                .map((one) => (
                  <Disclosure
                    key={one.what}
                    icon={one.icon}
                    tone={one.tone}
                    title={one.what}
                    detail={one.holds}
                    open={one === opened}
                    onPress={() => setOpened(one === opened ? null : one)}
                  >
                    <Text color="soft">{one.why}</Text>
                  </Disclosure>
                ))}
            </View>
          </Card>
        ))}
      </Section>
      <Section title="It's up to you">
        <ListCard>
          <ListRow icon="download" title="Take a copy" onPress={() => navigate('MyData')} />
          <ListRow icon="trash" title="Have it erased" onPress={() => navigate('DeleteAccount')} />
        </ListCard>
      </Section>
      <PrivacyPolicyLink />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: 14, paddingVertical: 4 },
});
