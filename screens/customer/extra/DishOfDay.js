import { StyleSheet } from 'react-native';
import { dishNameOf } from '#domain/bowls';
import { nutritionLine } from '#domain/menu/nutrition';
import { dishesOn } from '#domain/menuEditing/changes';
import BowlPicture from '../../../components/BowlPicture';
import Card from '../../../components/Card';
import ClashBadge from '../../../components/ClashBadge';
import Loaded from '../../../components/Loaded';
import Skeleton from '../../../components/Skeleton';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useMenuDays, useMenuItems } from '../../../hooks/useMenu';

const PICTURE = 88;

export default function DishOfDay({ type, date }) {
  const queries = [useMenuDays(), useMenuItems()];

  function renderDish(menuDays, items) {
    const dish = dishesOn({ menuDays, items }, date).find((item) => item.type === type);
    return (
      <Card tone={type} style={styles.card}>
        <Stack gap={4} align="flex-start" grow>
          <Text type="title">{dishNameOf({ dish })}</Text>
          <Text type="small" color="soft">
            {dish ? nutritionLine(dish) : "This day's menu isn't out yet."}
          </Text>
          <ClashBadge dish={dish} />
        </Stack>
        <BowlPicture type={type} photoUrl={dish?.photoUrl} size={PICTURE} />
      </Card>
    );
  }

  return (
    <Loaded queries={queries} skeleton={<Skeleton height={PICTURE + 18} />}>
      {renderDish}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8, paddingRight: 10 },
});
