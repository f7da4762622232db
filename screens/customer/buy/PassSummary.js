import { StyleSheet } from 'react-native';
import { bowlsInWords } from '#domain/booking/planWords';
import { getLastValidDate } from '#domain/booking/validity';
import { shortDate } from '#domain/wording';
import Badge from '../../../components/Badge';
import PassTicket from '../../../components/PassTicket';
import Text from '../../../components/Text';

/** The pass that `product` gives when it is bought on the date `boughtOn`. */
export default function PassSummary({ product, boughtOn }) {
  const { type, name, meals } = product;
  return (
    <PassTicket type={type}>
      <Badge tone={type} icon="ticket" label="Meal pass" style={styles.badge} />
      <Text type="title">{name}</Text>
      <Text type="strong" color={type}>
        {bowlsInWords(meals, type)}
      </Text>
      <Text type="small" color="soft" style={styles.validity}>
        Good till {shortDate(getLastValidDate(product, boughtOn))}
      </Text>
    </PassTicket>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', marginTop: 4, marginBottom: 6 },
  validity: { marginBottom: 4 },
});
