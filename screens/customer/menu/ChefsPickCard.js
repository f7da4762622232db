import { StyleSheet } from 'react-native';
import { BOWL_NAMES } from '#domain/bowls';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import IconDisc from '../../../components/IconDisc';
import Text from '../../../components/Text';

/** Stands in the place of a day's bowl that the kitchen hasn't named. */
export default function ChefsPickCard({ type, booking }) {
  return (
    <Card gap={4} style={styles.card}>
      <IconDisc name="restaurant-outline" tone={type} />
      <Text type="heading" align="center">
        {"Chef's pick"}
      </Text>
      <Text type="small" color="soft" align="center">
        {BOWL_NAMES[type].title} of the day
      </Text>
      {booking && <Badge tone={type} label={booking} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
