import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import { useOnline } from '../../../hooks/useOnline';
import { useProfile, useSetPreferences } from '../../../hooks/useProfile';
import { usePushPermission } from '../../../hooks/usePushPermission';

const FOR_CUSTOMERS = {
  delivery: {
    icon: 'bicycle',
    tone: 'salad',
    title: 'Deliveries',
    detail: 'Cutoff reminders and arrivals',
  },
  account: {
    icon: 'wallet',
    title: 'Account',
    detail: 'Passes, refunds and low credits',
  },
  promo: {
    icon: 'pricetag',
    tone: 'fruit',
    title: 'Offers',
    detail: 'Coupons and new dishes',
  },
};

const FOR_STAFF = {
  account: { icon: 'person', title: 'Account', detail: 'When a copy of your data is ready' },
};

export default function NotificationSwitches({ role }) {
  const { notifPrefs } = useProfile();
  const preferences = useSetPreferences();
  const { denied, openSettings } = usePushPermission();
  const online = useOnline();

  return (
    <Section title="Notifications">
      {denied && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title="Notifications are off on this phone"
          message="Until you allow them, you'll see our messages only inside the app."
        >
          <Button compact kind="outline" label="Open system settings" onPress={openSettings} />
        </Notice>
      )}
      <ListCard>
        {Object.entries(role === 'customer' ? FOR_CUSTOMERS : FOR_STAFF).map(([kind, row]) => (
          <SwitchRow
            key={kind}
            {...row}
            value={notifPrefs[kind]}
            disabled={!online}
            onChange={(wanted) => preferences.run({ [`notifPrefs.${kind}`]: wanted })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
