import { useState } from 'react';
import { fruitsWithNoFact, inNameOrder } from '#domain/menuEditing/overview';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import EmptyState from '../../../../components/EmptyState';
import FruitFact from '../../../../components/FruitFact';
import Icon from '../../../../components/Icon';
import Loaded from '../../../../components/Loaded';
import Notice from '../../../../components/Notice';
import Row from '../../../../components/Row';
import Text from '../../../../components/Text';
import { useFruitFacts } from '../../../../hooks/useMenu';
import FactSheet from './FactSheet';

const PURPOSE = 'Customers read these on every fruit bowl that names the fruit.';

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
          message={PURPOSE}
          action={add}
        />
      );
    }
    const uncovered = fruitsWithNoFact(items, facts);
    return (
      <>
        <Row>
          <Text type="small" color="soft" grow>
            {PURPOSE}
          </Text>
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
          <Card key={fact.id} onPress={() => setEditing(fact)}>
            <Row>
              <FruitFact fact={fact} grow />
              <Icon name="chevron-forward" size={16} />
            </Row>
          </Card>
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
