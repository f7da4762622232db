import { useNavigation } from '@react-navigation/native';
import { dishNameOf } from '#domain/bowls';
import { grams, nutritionLine } from '#domain/menu/nutrition';
import { weekdayAndDay, weekInWords } from '#domain/wording';
import BowlPicture from '../../../components/BowlPicture';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import { useToday } from '../../../hooks/useNow';

const detailOf = ({ date, dish }) =>
  `${weekdayAndDay(date)} · ${dish ? nutritionLine(dish) : 'No figures for this bowl'}`;

export default function WeekBowls({ week: { monday, deliveries, fiberG } }) {
  const navigation = useNavigation();
  return (
    <Section title={weekInWords(monday, useToday())} aside={`${grams(fiberG)} fibre in all`}>
      <ListCard>
        {deliveries.map((delivery) => (
          <ListRow
            key={delivery.id}
            leading={
              <BowlPicture type={delivery.type} photoUrl={delivery.dish?.photoUrl} size={48} />
            }
            title={dishNameOf(delivery)}
            detail={detailOf(delivery)}
            onPress={() => navigation.navigate('Order', { deliveryId: delivery.id })}
          />
        ))}
        {deliveries.length === 0 && <ListRow icon="leaf-outline" title="No bowls delivered" />}
      </ListCard>
      <Notice message="We count one bowl from each delivery, since the rest are shared." />
    </Section>
  );
}
