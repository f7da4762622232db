import { useState } from 'react';
import { dishesMatching } from '#domain/menuEditing/overview';
import BowlPicture from '../../../components/BowlPicture';
import OptionList from '../../../components/OptionList';
import DishSearch from './DishSearch';
import { plannedInWords } from './plannedInWords';

const FEW_ENOUGH_TO_SCAN = 6;

/** One choice among `items`, each with its picture and the days it is already on. */
export default function DishOptions({ menu, items, value, onChange }) {
  const [search, setSearch] = useState('');
  const matches = dishesMatching(items, search);
  return (
    <>
      {items.length > FEW_ENOUGH_TO_SCAN && (
        <DishSearch value={search} onChange={setSearch} found={matches.length} />
      )}
      {matches.length > 0 && (
        <OptionList
          label="Dish"
          value={value}
          onChange={onChange}
          options={matches.map((item) => ({
            value: item.id,
            leading: <BowlPicture type={item.type} photoUrl={item.photoUrl} size={48} />,
            title: item.name,
            detail: plannedInWords(menu, item),
          }))}
        />
      )}
    </>
  );
}
