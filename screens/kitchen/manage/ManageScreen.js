import { monthAndYear } from '#domain/wording';
import Badge from '../../../components/Badge';
import BowlBanner from '../../../components/BowlBanner';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { useToday } from '../../../hooks/useNow';
import { useSettings } from '../../../hooks/useSettings';
import Destination from './Destination';
import SummaryLine from './SummaryLine';
import { useSummaries } from './useSummaries';

const TILES = {
  Products: { title: 'Pass products', icon: 'ticket', tone: 'salad' },
  Slots: { title: 'Time slots', icon: 'time', tone: 'info' },
  Coupons: { title: 'Coupons', icon: 'pricetag', tone: 'fruit' },
  ServiceArea: { title: 'Service area', icon: 'map', tone: 'salad' },
};

const LISTS = {
  'Your customers': {
    Customers: { title: 'Customers', icon: 'search' },
    Reports: { title: 'Problem reports', icon: 'chatbubble-ellipses' },
    PaymentReviews: { title: 'Payments to review', icon: 'card' },
    Announcements: { title: 'Announcements', icon: 'megaphone' },
  },
  'Your kitchen': {
    DishForm: { title: 'Add a dish', icon: 'leaf' },
    ClosedDays: { title: 'Closed days', icon: 'calendar' },
    Business: { title: 'Business details', icon: 'business' },
    Staff: { title: 'Staff', icon: 'people' },
    StaffActivity: { title: 'Staff activity', icon: 'pulse' },
  },
};

export default function ManageScreen({ navigation }) {
  const today = useToday();
  const summaries = useSummaries();
  const business = useSettings('business').data;

  const renderAll = (destinations, tile) =>
    Object.entries(destinations).map(([route, look]) => (
      <Destination
        key={route}
        tile={tile}
        summary={summaries[route]}
        onPress={() => navigation.navigate(route)}
        {...look}
      />
    ));

  return (
    <Screen title="Manage" subtitle={business?.name}>
      <Card flush>
        <BowlBanner type="fruit" onPress={() => navigation.navigate('Sales')}>
          <Badge raised tone="fruit" label={monthAndYear(today)} />
          <SummaryLine type="display" color="ink" summary={summaries.Sales} />
          <Row gap={2}>
            <Text type="label">Sales and GST</Text>
            <Icon name="chevron-forward" size={14} />
          </Row>
        </BowlBanner>
      </Card>
      <Row gap={12} align="stretch" wrap>
        {renderAll(TILES, true)}
      </Row>
      {Object.entries(LISTS).map(([title, destinations]) => (
        <Section key={title} title={title}>
          <ListCard>{renderAll(destinations, false)}</ListCard>
        </Section>
      ))}
    </Screen>
  );
}
