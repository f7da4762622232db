import { addressInWords, streetInWords } from '#domain/accounts/address';
import { shortDate, timeRange } from '#domain/wording';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import PayingPassRow from './PayingPassRow';

export default function OrderDetails({ delivery }) {
  const { type, date, slot, address, riderNote, passId, draws } = delivery;
  const payers = draws.length ? draws : [{ passId, credits: 0 }];
  return (
    <Section title="Details">
      <ListCard>
        <ListRow
          icon="time-outline"
          title={timeRange(slot)}
          detail={`${slot.label} slot, ${shortDate(date)}`}
        />
        <ListRow
          icon="location-outline"
          title={addressInWords(address)}
          detail={streetInWords(address)}
        />
        {Boolean(riderNote) && (
          <ListRow icon="chatbubble-outline" title="Note for the rider" detail={riderNote} />
        )}
        {payers.map((draw) => (
          <PayingPassRow key={draw.passId} type={type} {...draw} />
        ))}
      </ListCard>
    </Section>
  );
}
