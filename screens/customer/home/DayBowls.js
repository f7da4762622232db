import { View } from 'react-native';
import { sumOf } from '#domain/booking/book';
import BowlPicture from '../../../components/BowlPicture';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { themedStyles } from '../../../context/ThemeContext';
import { RADIUS } from '../../../utils/theme';

const SIZE = 40;
const PAIR_SIZE = 29;

function markOf(deliveries) {
  if (deliveries.some(({ status }) => status === 'failed')) {
    return <Icon name="alert-circle" size={16} color="danger" />;
  }
  if (deliveries.every(({ status }) => status === 'delivered')) {
    return <Icon name="checkmark-circle" size={16} color="salad" />;
  }
  const bowls = sumOf(deliveries, ({ qty }) => qty);
  return (
    bowls > 1 && (
      <Text type="tag" maxFontSizeMultiplier={1}>
        {bowls}
      </Text>
    )
  );
}

/** A day's first two dishes, marked with how the day ended or how many bowls will come. */
export default function DayBowls({ deliveries }) {
  const styles = useStyles();
  const mark = markOf(deliveries);
  return (
    <View style={styles.frame}>
      {deliveries.slice(0, 2).map(({ id, type, dish }, i) => (
        <BowlPicture
          key={id}
          type={type}
          photoUrl={dish?.photoUrl}
          size={deliveries.length > 1 ? PAIR_SIZE : SIZE}
          style={i > 0 && styles.second}
        />
      ))}
      {mark && <View style={styles.mark}>{mark}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { width: SIZE, height: SIZE },
  second: { position: 'absolute', right: 0, bottom: 0 },
  mark: {
    position: 'absolute',
    top: -1,
    right: -1,
    minWidth: 16,
    height: 16,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
