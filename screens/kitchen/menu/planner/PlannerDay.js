import { namedDate } from '#domain/wording';
import BowlPair from '../../../../components/BowlPair';
import ListCard from '../../../../components/ListCard';
import ListRow from '../../../../components/ListRow';
import Section from '../../../../components/Section';
import { useToday } from '../../../../hooks/useNow';
import BowlTile from './BowlTile';

export default function PlannerDay({ day: { date, closed, bowls }, onChoose }) {
  function tileOf(type) {
    const bowl = bowls.find((one) => one.type === type);
    return <BowlTile bowl={bowl} onPress={() => onChoose(bowl)} />;
  }

  return (
    <Section title={namedDate(date, useToday(), ' · ')}>
      {closed ? (
        <ListCard>
          <ListRow icon="moon-outline" title="Closed" detail={closed.reason} />
        </ListCard>
      ) : (
        <BowlPair cardOf={tileOf} />
      )}
    </Section>
  );
}
