import { StyleSheet, View } from 'react-native';
import { bowlsInWords } from '#domain/booking/planWords';
import { STATUS_NAMES } from '#domain/statuses';
import { listed, shortDate, weekdayAndDay } from '#domain/wording';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { getFontScale } from '../../../utils/fontScale';
import { RADIUS } from '../../../utils/theme';
import DayBowls from './DayBowls';

const EMPTY_DAYS = {
  skipped: { icon: 'play-skip-forward-outline', word: 'Skipped' },
  paused: { icon: 'pause-outline', word: 'Paused' },
  closed: { icon: 'moon-outline', word: 'Closed', inert: true },
  free: { icon: 'add-circle-outline', size: 28, color: 'link', spoken: 'add an extra' },
  gone: { icon: 'remove-outline', spoken: 'no delivery', inert: true },
};

const inWords = ({ qty, type, status }) =>
  `${bowlsInWords(qty, type)} ${STATUS_NAMES[status].toLowerCase()}`;

export default function DayTile({ day: { date, kind, deliveries }, isToday, isNext, onPress }) {
  const { icon, size = 16, color = 'hint', word, spoken = word, inert } = EMPTY_DAYS[kind] ?? {};
  return (
    <Card
      gap={2}
      chosen={isNext}
      aria-label={`${shortDate(date)}: ${spoken ?? listed(deliveries.map(inWords))}`}
      style={[styles.tile, inert && styles.inert]}
      {...(inert ? { accessible: true, role: 'img' } : { onPress })}
    >
      <Text
        type="tag"
        color={isToday ? 'action' : inert ? 'soft' : 'ink'}
        fitToLine
        style={styles.date}
      >
        {isToday ? 'Today' : weekdayAndDay(date)}
      </Text>
      <View style={styles.face}>
        {icon ? (
          <Icon name={icon} size={size} color={color} />
        ) : (
          <DayBowls deliveries={deliveries} />
        )}
        {word && (
          <Text type="small" color="soft" fitToLine style={styles.word}>
            {word}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Six fit across the smallest phone at 44 each. With larger text they take two rows.
  tile: {
    width: getFontScale() > 1.15 ? '32%' : '15.3%',
    paddingHorizontal: 0,
    paddingTop: 8,
    paddingBottom: 6,
    borderRadius: RADIUS.control,
    alignItems: 'center',
  },
  inert: { boxShadow: 'none', borderStyle: 'dashed' },
  date: { fontSize: 11.5, letterSpacing: -0.3 },
  face: { minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  word: { fontSize: 11, lineHeight: 16, letterSpacing: -0.2 },
});
