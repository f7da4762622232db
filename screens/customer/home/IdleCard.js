import { StyleSheet } from 'react-native';
import { unbookedInWords } from '#domain/booking/planWords';
import Badge from '../../../components/Badge';
import BowlBanner from '../../../components/BowlBanner';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import PromptButtons from './PromptButtons';

/** A running schedule with nothing coming: every day is skipped, or none could be booked. */
function waitingPrompt({ schedules, passes }) {
  const { type, unbooked = [] } = schedules.find(({ active }) => active) ?? passes[0];
  const [why = 'Unskip a day, or add an extra whenever you like.'] = unbookedInWords(unbooked);
  return { kind: 'waiting', type, title: 'No bowls on the way', message: why };
}

/** Takes the next delivery's place when there is none, to say why and what to do. */
export default function IdleCard({ book, prompt = waitingPrompt(book) }) {
  return (
    <Card flush>
      <BowlBanner type={prompt.type}>
        <Badge raised tone={prompt.type} label="Nothing booked" />
        <Text
          type="title"
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {prompt.title}
        </Text>
        <Text type="small" color="soft">
          {prompt.message}
        </Text>
      </BowlBanner>
      <PromptButtons prompt={prompt} kind="action" style={styles.buttons} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: 10 },
  buttons: { padding: 12 },
});
