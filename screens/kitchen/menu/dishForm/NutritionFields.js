import FieldPair from '../../../../components/FieldPair';
import FormField from '../../../../components/FormField';
import Section from '../../../../components/Section';

export const FIGURES = [
  { name: 'servingG', label: 'Serving (g)', inputMode: 'numeric', next: 'calories' },
  { name: 'calories', label: 'Calories (kcal)', inputMode: 'numeric', next: 'proteinG' },
  { name: 'proteinG', label: 'Protein (g)', next: 'carbsG' },
  { name: 'carbsG', label: 'Carbs (g)', next: 'fatG' },
  { name: 'fatG', label: 'Fat (g)', next: 'fiberG' },
  // Return must not save the dish before its allergens have been seen.
  { name: 'fiberG', label: 'Fibre (g)', submitOnReturn: false },
];

export default function NutritionFields({ form }) {
  return (
    <Section title="Nutrition" aside="In one bowl">
      <FieldPair>
        {FIGURES.map((figure) => (
          <FormField key={figure.name} form={form} inputMode="decimal" {...figure} />
        ))}
      </FieldPair>
    </Section>
  );
}
