import { forecastOf } from '#domain/booking/forecast';
import { counted } from '#domain/wording';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';

/** Warns beside Save, because the plan card with the full forecast is often off screen. */
export default function LapseWarning({ book, world, type, onReview }) {
  const { lapsing } = forecastOf(book, world, type);
  if (!lapsing) return null;
  return (
    <Row gap={6} style={{ marginVertical: -8 }}>
      <Icon name="hourglass" size={16} color="warning" />
      <Text type="smallStrong" color="warning" maxFontSizeMultiplier={1.4} grow>
        Leaves {counted(lapsing, 'meal')} unused
      </Text>
      <Button compact kind="quiet" label="See why" onPress={onReview} />
    </Row>
  );
}
