import { orderBy, where } from 'firebase/firestore';

export const menuApi = ({ watchAll }) => ({
  watchDaysFrom: (date) => watchAll('menuDays', where('date', '>=', date), orderBy('date')),
  watchItems: () => watchAll('menuItems'),
  watchFruitFacts: () => watchAll('fruitFacts'),
});
