import { counted, namedDate, timeRange } from '#domain/wording';
import ListCard from '../../../components/ListCard';
import Sheet from '../../../components/Sheet';
import { useToday } from '../../../hooks/useNow';
import DeliveryLine from './DeliveryLine';

/** A day with several deliveries, to choose which one to open. */
export default function DaySheet({ day: { date, deliveries }, onChoose, onClose }) {
  return (
    <Sheet
      title={namedDate(date, useToday())}
      subtitle={counted(deliveries.length, 'delivery', 'deliveries')}
      onClose={onClose}
    >
      <ListCard>
        {deliveries.map((delivery) => (
          <DeliveryLine
            key={delivery.id}
            delivery={delivery}
            title={timeRange(delivery.slot)}
            onPress={() => onChoose(delivery)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
