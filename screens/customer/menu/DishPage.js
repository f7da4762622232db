import { clashOf } from '#domain/menu/clashes';
import Notice from '../../../components/Notice';
import { useProfile } from '../../../hooks/useProfile';
import DishAction from './DishAction';
import DishFrame from './DishFrame';
import DishHeading from './DishHeading';
import FruitFacts from './FruitFacts';
import Ingredients from './Ingredients';
import NutritionCard from './NutritionCard';

export default function DishPage({ item, dates, wantedDate }) {
  const clash = clashOf(item, useProfile());

  return (
    <DishFrame
      item={item}
      footer={<DishAction type={item.type} dates={dates} wanted={wantedDate} />}
    >
      <DishHeading item={item} dates={dates} />
      {clash && <Notice tone="warning" title="This doesn't suit you" message={`${clash}.`} />}
      <NutritionCard item={item} />
      <Ingredients item={item} />
      {item.type === 'fruit' && <FruitFacts item={item} />}
    </DishFrame>
  );
}
