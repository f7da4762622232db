import Badge from './Badge';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

export default function FruitFact({ fact: { name, season, fact }, ...layout }) {
  return (
    <Stack gap={4} {...layout}>
      <Row justify="space-between" gap={4} wrap>
        <Text type="heading">{name}</Text>
        {Boolean(season) && <Badge tone="fruit" label={season} />}
      </Row>
      <Text type="small" color="soft">
        {fact}
      </Text>
    </Stack>
  );
}
