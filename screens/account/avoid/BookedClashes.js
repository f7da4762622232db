import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { counted, relativeDate } from '#domain/wording';
import BowlPicture from '../../../components/BowlPicture';
import Button from '../../../components/Button';
import IconDisc from '../../../components/IconDisc';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useToday } from '../../../hooks/useNow';

/** Counts the booked deliveries that clash, and lists them in a sheet. */
export default function BookedClashes({ clashes }) {
  const navigation = useNavigation();
  const today = useToday();
  const [reviewing, setReviewing] = useState(false);

  function openOrder(deliveryId) {
    setReviewing(false);
    navigation.navigate('Order', { deliveryId });
  }

  return (
    <Row>
      <IconDisc name="alert-circle" tone="warning" size={36} />
      <Text type="smallStrong" aria-live="polite" grow>
        {counted(clashes.length, "booked dish doesn't", "booked dishes don't")} suit you
      </Text>
      <Button label="Review" kind="soft" compact onPress={() => setReviewing(true)} />
      {reviewing && (
        <Sheet
          title="Booked dishes to check"
          subtitle="They still come unless skipped before the cutoff."
          onClose={() => setReviewing(false)}
        >
          <ListCard>
            {clashes.map(({ id, type, date, dish, clash }) => (
              <ListRow
                key={id}
                leading={<BowlPicture type={type} photoUrl={dish.photoUrl} size={48} />}
                title={dish.name}
                detail={`${relativeDate(date, today)} · ${clash}`}
                onPress={() => openOrder(id)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </Row>
  );
}
