import { clashOf } from '#domain/menu/clashes';
import { dishesToCome } from '#domain/menu/menu';
import BowlBanner from '../../../components/BowlBanner';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { useMenuDays, useMenuItems } from '../../../hooks/useMenu';
import { useToday } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';

/** How much of the coming menu the choices leave, beside the next dish that suits. */
export default function MenuFit() {
  const profile = useProfile();
  const dishes = dishesToCome(useMenuDays().data ?? [], useMenuItems().data ?? [], useToday());
  const suiting = dishes.filter((dish) => !clashOf(dish, profile));
  const [{ type, photoUrl } = { type: 'salad' }] = suiting;
  return (
    <Card flush>
      <BowlBanner type={type} photoUrl={photoUrl} accessible aria-live="polite">
        <Text type="display" maxFontSizeMultiplier={1.2}>
          {dishes.length ? `${suiting.length} of ${dishes.length}` : 'Your way'}
        </Text>
        {dishes.length > 0 && <Text type="strong">coming dishes suit you</Text>}
        <Text type="small">We flag what you avoid on the menu, orders and reminders.</Text>
      </BowlBanner>
    </Card>
  );
}
