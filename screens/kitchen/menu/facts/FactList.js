import { useState } from 'react';
import { dishesShowing, fruitsWithNoFact, inNameOrder } from '#domain/menuEditing/overview';
import { counted } from '#domain/wording';
import Button from '../../../../components/Button';
import EmptyState from '../../../../components/EmptyState';
import Loaded from '../../../../components/Loaded';
import Notice from '../../../../components/Notice';
import Row from '../../../../components/Row';
import Stack from '../../../../components/Stack';
import Text from '../../../../components/Text';
import { useFruitFacts } from '../../../../hooks/useMenu';
import FactCard from './FactCard';
import FactSheet from './FactSheet';

export default function FactList({ items }) {
  const query = useFruitFacts();
  const [editing, setEditing] = useState(null);
  const add = { label: 'Add a fact', icon: 'add', onPress: () => setEditing({}) };

  function renderFacts(facts) {
    if (!facts.length) {
      return (
        <EmptyState
          icon="nutrition-outline"
          tone="fruit"
          title="No fruit facts yet"
          message="Customers read these on every fruit bowl that names the fruit."
          action={add}
        />
      );
    }
    const uncovered = fruitsWithNoFact(items, facts);
    return (
      <>
        <Row>
          <Stack gap={0} grow>
            <Text type="heading" role="heading" aria-level={2}>
              {counted(facts.length, 'fruit')}
            </Text>
            <Text type="small" color="soft">
              Shown on their bowls
            </Text>
          </Stack>
          <Button compact kind="soft" {...add} />
        </Row>
        {uncovered.length > 0 && (
          <Notice title="In your bowls, with no fact yet">
            <Row gap={8} wrap>
              {uncovered.map((name) => (
                <Button
                  key={name}
                  compact
                  kind="outline"
                  icon="add"
                  label={name}
                  onPress={() => setEditing({ name })}
                />
              ))}
            </Row>
          </Notice>
        )}
        {inNameOrder(facts).map((fact) => (
          <FactCard
            key={fact.id}
            fact={fact}
            dishes={dishesShowing(fact, items)}
            onPress={() => setEditing(fact)}
          />
        ))}
      </>
    );
  }

  return (
    <>
      <Loaded queries={[query]}>{renderFacts}</Loaded>
      {editing && <FactSheet fact={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
