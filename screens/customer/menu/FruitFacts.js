import { factsAbout } from '#domain/menu/menu';
import FruitFact from '../../../components/FruitFact';
import ListCard from '../../../components/ListCard';
import Section from '../../../components/Section';
import { useFruitFacts } from '../../../hooks/useMenu';

export default function FruitFacts({ item }) {
  const facts = factsAbout(item, useFruitFacts().data ?? []);
  if (!facts.length) return null;
  return (
    <Section title="Know your fruit" aside="When it's in season">
      <ListCard>
        {facts.map((fact) => (
          <FruitFact key={fact.id} fact={fact} style={{ paddingVertical: 12 }} />
        ))}
      </ListCard>
    </Section>
  );
}
