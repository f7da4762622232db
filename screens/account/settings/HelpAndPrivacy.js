import { useNavigation } from '@react-navigation/native';
import Badge from '../../../components/Badge';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useNow } from '../../../hooks/useNow';
import { useLatestExport } from '../../../hooks/usePrivacy';
import { EXPORT_BADGES, exportStateOf } from '../privacy/exportStates';

export default function HelpAndPrivacy({ role }) {
  const { navigate } = useNavigation();
  const badge = EXPORT_BADGES[exportStateOf(useLatestExport().data, useNow())];
  return (
    <Section title="Help and privacy">
      <ListCard>
        <ListRow
          icon="help-buoy"
          title="Help"
          detail={
            role === 'rider' ? 'Trips, drops and who to call' : 'How credits work, and who to call'
          }
          onPress={() => navigate('Help')}
        />
        <ListRow
          icon="shield-checkmark"
          title="What we store"
          detail="Why, and for how long"
          onPress={() => navigate('WhatWeStore')}
        />
        <ListRow
          icon="download"
          title="Download my data"
          detail="All of it, in one file"
          onPress={() => navigate('MyData')}
        >
          {badge && <Badge {...badge} />}
        </ListRow>
        <ListRow
          icon="trash"
          tone="danger"
          title="Delete account"
          onPress={() => navigate('DeleteAccount')}
        />
      </ListCard>
    </Section>
  );
}
