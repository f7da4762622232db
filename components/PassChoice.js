import { StyleSheet, View } from 'react-native';
import { creditsOf, lastDateOf, livePasses, scheduleOf, sumOf } from '#domain/booking/book';
import { rhythmInWords } from '#domain/booking/scheduleWords';
import { BOWL_NAMES, BOWL_TYPES } from '#domain/bowls';
import { dateOf } from '#domain/calendar';
import { counted, dayAndMonth } from '#domain/wording';
import { getFontScale } from '../utils/fontScale';
import BowlPicture from './BowlPicture';
import Card from './Card';
import CreditsBar from './CreditsBar';
import Row from './Row';
import Text from './Text';

function balanceOf(book, type, now) {
  const passes = livePasses(book, type, now);
  const count = (part) => sumOf(passes, (pass) => creditsOf(pass, book.deliveries, now)[part]);
  const total = sumOf(passes, (pass) => pass.creditsTotal);
  return { left: count('left'), booked: count('booked'), total };
}

// Several passes end on different days, so no one date is true of all their credits.
const validityOf = (passes) =>
  passes.length > 1 ? `${passes.length} passes` : `till ${dayAndMonth(lastDateOf(passes[0]))}`;

/** Salad and fruit side by side, each with its credits. The bars show the `previewed` book. */
export default function PassChoice({ book, previewed = book, now, value, onChange }) {
  function renderType(type) {
    const passes = livePasses(book, type, now);
    const name =
      passes.length === 1 && !passes[0].isMakeGood ? passes[0].name : BOWL_NAMES[type].title;
    const rhythm = rhythmInWords(scheduleOf(book, type), dateOf(now));
    const facts = passes.length
      ? [counted(balanceOf(book, type, now).left, 'credit'), validityOf(passes)]
      : ['No pass'];
    return (
      <Card
        key={type}
        haptic
        role="radio"
        aria-checked={type === value}
        aria-label={[name, ...facts, rhythm].join(', ')}
        chosen={type === value}
        gap={7}
        onPress={() => onChange(type)}
        style={styles.card}
      >
        <Row gap={5} wrap>
          <BowlPicture type={type} size={32} />
          <View style={styles.words}>
            <Text type="heading">{name}</Text>
            <Text type="tag" color={type}>
              {rhythm}
            </Text>
          </View>
        </Row>
        <CreditsBar type={type} {...balanceOf(previewed, type, now)} />
        <Row gap={0} justify="space-between" wrap>
          <Text type="smallStrong" style={styles.credits}>
            {facts[0]}
          </Text>
          <Text type="small" color="soft">
            {facts[1]}
          </Text>
        </Row>
      </Card>
    );
  }

  return (
    <Row role="radiogroup" aria-label="Kind of bowl" align="stretch" wrap>
      {BOWL_TYPES.map(renderType)}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 120 * getFontScale(), padding: 10 },
  credits: { marginRight: 8 },
  words: { flexShrink: 1 },
});
