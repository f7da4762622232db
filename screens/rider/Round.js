import { useNavigation } from '@react-navigation/native';
import { isPacked } from '#domain/fulfilment/drops';
import { counted, timeRange } from '#domain/wording';
import Section from '../../components/Section';
import BuildingCard from './BuildingCard';
import StartTripButton from './StartTripButton';

/** One slot's drops. The round that `leavesNext` has the screen's orange button. */
export default function Round({ round, leavesNext }) {
  const navigation = useNavigation();
  const packed = round.orders.filter(isPacked);
  return (
    <Section title={`${round.label} · ${timeRange(round)}`} aside={counted(round.bowls, 'bowl')}>
      {packed.length > 0 && (
        <StartTripButton
          drops={packed}
          kind={leavesNext ? 'action' : 'outline'}
          label={`Start trip · ${counted(packed.length, 'drop')}`}
        />
      )}
      {round.buildings.map(({ orders }) => (
        <BuildingCard
          key={orders[0].id}
          drops={orders}
          onOpen={(params) => navigation.navigate('Drop', params)}
        />
      ))}
    </Section>
  );
}
