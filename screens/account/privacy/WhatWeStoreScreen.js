import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconLine from '../../../components/IconLine';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useRole } from '../../../hooks/useProfile';
import { storedAbout } from './stored';

export default function WhatWeStoreScreen({ navigation }) {
  const stored = storedAbout(useRole());
  return (
    <Screen title="What we store">
      <Notice
        tone="good"
        icon="shield-checkmark"
        title="Only what it takes to deliver a bowl"
        message="This app has no adverts and no analytics."
      />
      {stored.map(({ icon, tone, what, holds, why, kept }) => (
        <Card key={what} gap={0} style={{ paddingTop: 4 }}>
          <ListRow icon={icon} tone={tone} title={what} detail={holds} />
          <Stack gap={8}>
            <Text color="soft">{why}</Text>
            <IconLine icon="time-outline" color="link" text={kept} />
          </Stack>
        </Card>
      ))}
      <Button
        kind="soft"
        icon="download-outline"
        label="Download my data"
        onPress={() => navigation.navigate('MyData')}
      />
    </Screen>
  );
}
