import { View } from 'react-native';
import { BOWL_NAMES } from '#domain/bowls';
import { shortDate } from '#domain/wording';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import DishPicture from '../../../../components/DishPicture';
import Icon from '../../../../components/Icon';
import IconDisc from '../../../../components/IconDisc';
import Text from '../../../../components/Text';
import { themedStyles } from '../../../../context/ThemeContext';
import { getFontScale } from '../../../../utils/fontScale';
import { RADIUS } from '../../../../utils/theme';

/** One bowl of one day: its dish, or the gap where one should go. */
export default function BowlTile({ bowl: { date, type, item, booked }, onPress }) {
  const styles = useStyles();
  const { title, one } = BOWL_NAMES[type];
  const words = item?.name ?? `Choose a ${one}`;
  const bookings = booked > 0 && `${booked} booked`;
  const label = [`${title} on ${shortDate(date)}: ${words}`, bookings].filter(Boolean).join(', ');

  if (!item) {
    return (
      <Card gap={6} aria-label={label} onPress={onPress} style={[styles.tile, styles.gap]}>
        <IconDisc name="add" tone={type} size={40} />
        <Text type="label" align="center">
          {words}
        </Text>
        {bookings && (
          <Badge tone="warning" icon="alert-circle" label={bookings} style={styles.badge} />
        )}
      </Card>
    );
  }
  return (
    <Card flush aria-label={label} onPress={onPress} style={styles.tile}>
      <DishPicture item={item} style={styles.picture} plateStyle={styles.plate} />
      <Text type="label" style={styles.name}>
        {words}
      </Text>
      <View style={styles.swap}>
        <Icon name="swap-horizontal" size={15} color="link" />
      </View>
      {bookings && <Badge raised tone={type} label={bookings} style={styles.badge} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: { flexGrow: 1 },
  gap: {
    paddingHorizontal: 8,
    // Clears the badge.
    paddingTop: 20 + 16 * getFontScale(),
    paddingBottom: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: colors.hint,
    boxShadow: 'none',
  },
  picture: { width: '100%', aspectRatio: 1.7 },
  plate: { top: 10, width: '88%' },
  name: { paddingHorizontal: 11, paddingVertical: 10 },
  swap: {
    position: 'absolute',
    top: 8,
    right: 8,
    padding: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  badge: { position: 'absolute', top: 8, left: 8 },
}));
