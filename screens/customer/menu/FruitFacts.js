import { factsAbout } from '#domain/menu';
import Badge from '../../../components/Badge';
import ListCard from '../../../components/ListCard';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useFruitFacts } from '../../../hooks/useMenu';

export default function FruitFacts({ item }) {
  const facts = factsAbout(item, useFruitFacts().data ?? []);
  if (!facts.length) return null;
  return (
    <Section title="Know your fruit" aside="When it's in season">
      <ListCard>
        {facts.map(({ id, name, season, fact }) => (
          <Stack key={id} gap={4} style={{ paddingVertical: 12 }}>
            <Row justify="space-between" gap={4} wrap>
              <Text type="heading">{name}</Text>
              {Boolean(season) && <Badge tone="fruit" label={season} />}
            </Row>
            <Text type="small" color="soft">
              {fact}
            </Text>
          </Stack>
        ))}
      </ListCard>
    </Section>
  );
}
