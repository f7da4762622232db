import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import BowlBanner from '../../../components/BowlBanner';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import { GUTTER } from '../../../utils/theme';

const STEPS = [
  {
    need: 'business',
    route: 'Business',
    icon: 'business',
    title: 'Fill in your business',
    detail: 'GSTIN and FSSAI, for invoices',
  },
  {
    need: 'serviceArea',
    route: 'ServiceArea',
    icon: 'map',
    title: 'Say where you deliver',
    detail: 'Pick pincodes, or take the whole city',
  },
  {
    need: 'slots',
    route: 'Slots',
    icon: 'time',
    title: 'Add a time slot',
    detail: 'When bowls arrive, and how many',
  },
  {
    need: 'products',
    route: 'Products',
    icon: 'ticket',
    title: 'Put a pass on sale',
    detail: 'Its meals, days and price',
  },
  {
    need: 'menu',
    route: 'MenuEditor',
    icon: 'leaf',
    title: 'Plan the menu',
    detail: 'Add a dish and give it a day',
  },
  {
    need: 'rider',
    route: 'Staff',
    icon: 'bicycle',
    title: 'Bring in a rider',
    detail: 'Add their number, and have them sign in',
  },
];

/** What a new kitchen still has to do. */
export default function SetupChecklist({ readiness }) {
  const navigation = useNavigation();
  const done = STEPS.filter(({ need }) => readiness[need]).length;

  return (
    <Card flush testID="setup-checklist">
      <BowlBanner type="fruit">
        <Badge raised tone="fruit" label={`${done} of ${STEPS.length} done`} />
        <Text type="title" role="heading" aria-level={2}>
          Open your kitchen
        </Text>
        <Text type="small">Finish these, and you can sell and deliver.</Text>
      </BowlBanner>
      <View style={styles.steps}>
        {STEPS.map(({ need, route, title, ...toDo }) => (
          <ListRow
            key={need}
            title={title}
            onPress={() => navigation.navigate(route)}
            {...(readiness[need]
              ? { icon: 'checkmark', tone: 'good', 'aria-label': `${title}, done` }
              : toDo)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: GUTTER, paddingVertical: 6 },
});
