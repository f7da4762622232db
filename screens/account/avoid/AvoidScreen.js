import { ALLERGENS } from '#domain/bowls';
import { bookedClashes } from '#domain/menu/clashes';
import ListCard from '../../../components/ListCard';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import { useCurrentDeliveries } from '../../../hooks/useDeliveries';
import { useOnline } from '../../../hooks/useOnline';
import { useProfile, useSetPreferences } from '../../../hooks/useProfile';
import AllergenTile from './AllergenTile';
import BookedClashes from './BookedClashes';
import MenuFit from './MenuFit';

export default function AvoidScreen() {
  const { avoid, jainOnly } = useProfile();
  const clashes = bookedClashes(useCurrentDeliveries().data ?? [], { avoid, jainOnly });
  const preferences = useSetPreferences();
  const offline = !useOnline();

  const setAvoided = (allergen, avoided) =>
    preferences.run({
      avoid: ALLERGENS.filter((each) => (each === allergen ? avoided : avoid.includes(each))),
    });

  return (
    <Screen title="What I avoid" footer={clashes.length > 0 && <BookedClashes clashes={clashes} />}>
      <MenuFit />
      <ListCard>
        <SwitchRow
          icon="leaf-outline"
          tone="salad"
          title="Jain food only"
          detail="No onion, garlic or root vegetables"
          value={jainOnly}
          disabled={offline}
          onChange={(wanted) => preferences.run({ jainOnly: wanted })}
        />
      </ListCard>
      <Section title="Allergens" aside="Tap any that you avoid">
        <Row align="stretch" wrap>
          {ALLERGENS.map((allergen) => (
            <AllergenTile
              key={allergen}
              allergen={allergen}
              avoided={avoid.includes(allergen)}
              disabled={offline}
              onChange={(avoided) => setAvoided(allergen, avoided)}
            />
          ))}
        </Row>
      </Section>
      <Notice message="Every bowl is made in one kitchen, so any of them may carry traces of these." />
    </Screen>
  );
}
