import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { dishesMatching } from '#domain/menuEditing/overview';
import { counted } from '#domain/wording';
import EmptyState from '../../../../components/EmptyState';
import Section from '../../../../components/Section';
import { useDishRatings } from '../../../../hooks/useRatings';
import DishSearch from '../DishSearch';
import { plannedInWords } from '../plannedInWords';
import DishRow from './DishRow';

const HEADINGS = { salad: 'Salads', fruit: 'Fruit bowls' };

export default function DishList({ menu }) {
  const navigation = useNavigation();
  const ratings = useDishRatings().data;
  const [search, setSearch] = useState('');
  const matches = dishesMatching(menu.items, search);

  if (!menu.items.length) {
    return (
      <EmptyState
        icon="leaf-outline"
        tone="salad"
        title="No dishes yet"
        message="Add your salads and fruit bowls once, and then plan them week by week."
        action={{ label: 'Add your first dish', onPress: () => navigation.navigate('DishForm') }}
      />
    );
  }

  function renderType([type, heading]) {
    const items = matches.filter((item) => item.type === type);
    if (!items.length) return null;
    return (
      <Section key={type} title={heading} aside={counted(items.length, 'dish', 'dishes')}>
        {items.map((item) => (
          <DishRow
            key={item.id}
            item={item}
            rating={ratings?.[item.id]}
            planned={plannedInWords(menu, item)}
            onPress={() => navigation.navigate('DishForm', { itemId: item.id })}
          />
        ))}
      </Section>
    );
  }

  return (
    <>
      <DishSearch value={search} onChange={setSearch} found={matches.length} />
      {Object.entries(HEADINGS).map(renderType)}
    </>
  );
}
