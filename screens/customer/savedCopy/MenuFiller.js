import { Image } from 'expo-image';
import { mondayOf } from '#domain/calendar';
import { servingDatesOf } from '#domain/menu/menu';
import { useApis } from '../../../context/PlatformContext';
import { useFruitFacts, useMenuDays, useMenuItems } from '../../../hooks/useMenu';
import { useToday } from '../../../hooks/useNow';
import { useProducts } from '../../../hooks/useProducts';
import { useSettings } from '../../../hooks/useSettings';
import { useSlotLoads } from '../../../hooks/useSlots';
import { useWhenFresh } from './useFilling';

/** Reads what the kitchen offers into the saved copy, and the menu's pictures onto the disk. */
export default function MenuFiller({ onFilled }) {
  const { photos } = useApis();
  const monday = mondayOf(useToday());
  const [days, items] = [useMenuDays(), useMenuItems()];
  const others = [useFruitFacts(), useProducts(), useSlotLoads(), useSettings('business')];

  useWhenFresh([days, items, ...others], async () => {
    const menu = { menuDays: days.data, closedDays: [] };
    const pictures = items.data
      .filter((item) => item.photoUrl && servingDatesOf(item, menu, monday).length)
      .map(({ photoUrl }) => photos.urlOf(photoUrl, 'thumb'));
    const saved = await Promise.all(pictures.map((url) => Image.prefetch(url, 'disk')));
    if (saved.every(Boolean)) onFilled();
  });
  return null;
}
