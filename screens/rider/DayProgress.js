import { StyleSheet } from 'react-native';
import { bagOf } from '#domain/fulfilment/drops';
import Badge from '../../components/Badge';
import BowlBanner from '../../components/BowlBanner';
import Card from '../../components/Card';
import Meter from '../../components/Meter';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

/** What is left of the rider's day, beside the dish of their `next` drop. */
export default function DayProgress({ drops, next, tally }) {
  const done = tally && tally.delivered + tally.failed;
  return (
    <Card flush>
      <BowlBanner type={next.type} photoUrl={next.dish?.photoUrl} style={styles.banner}>
        <Text type="display" maxFontSizeMultiplier={1.3}>
          {drops.length} to go
        </Text>
        <Row gap={4} wrap style={styles.bag}>
          {bagOf(drops).map((bowls) => (
            <Badge key={bowls} raised tone="neutral" label={bowls} />
          ))}
        </Row>
        {tally?.total > 0 && (
          <Stack gap={6} style={styles.progress}>
            <Meter share={done / tally.total} height={8} color={next.type} track="card" />
            <Text type="label" color={next.type}>
              {done} of {tally.total} done
            </Text>
          </Stack>
        )}
      </BowlBanner>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 132, justifyContent: 'center' },
  bag: { alignSelf: 'stretch' },
  progress: { alignSelf: 'stretch', marginTop: 4, marginRight: 10 },
});
