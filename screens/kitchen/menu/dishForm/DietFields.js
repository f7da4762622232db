import { useController } from 'react-hook-form';
import { ALLERGEN_NAMES, ALLERGENS } from '#domain/bowls';
import Chip from '../../../../components/Chip';
import ListCard from '../../../../components/ListCard';
import Row from '../../../../components/Row';
import Section from '../../../../components/Section';
import SwitchRow from '../../../../components/SwitchRow';

export default function DietFields({ form: { control } }) {
  const allergens = useController({ control, name: 'allergens' }).field;
  const jain = useController({ control, name: 'jain' }).field;
  const seasonal = useController({ control, name: 'seasonal' }).field;
  const holds = (allergen) => allergens.value.includes(allergen);
  const toggle = (tapped) =>
    allergens.onChange(ALLERGENS.filter((one) => (one === tapped ? !holds(one) : holds(one))));

  return (
    <Section title="Allergens" aside="Pick all that it contains">
      <Row role="group" aria-label="Allergens" gap={8} wrap>
        {ALLERGENS.map((allergen) => (
          <Chip
            key={allergen}
            label={ALLERGEN_NAMES[allergen].title}
            chosen={holds(allergen)}
            onPress={() => toggle(allergen)}
          />
        ))}
      </Row>
      <ListCard>
        <SwitchRow
          icon="flower-outline"
          tone="salad"
          title="Jain"
          detail="No onion, garlic or root vegetables"
          value={jain.value}
          onChange={jain.onChange}
        />
        <SwitchRow
          icon="sunny-outline"
          tone="warning"
          title="Seasonal"
          detail="Gets a badge on the menu"
          value={seasonal.value}
          onChange={seasonal.onChange}
        />
      </ListCard>
    </Section>
  );
}
