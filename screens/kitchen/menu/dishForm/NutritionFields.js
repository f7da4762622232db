import { StyleSheet, View } from 'react-native';
import FormField from '../../../../components/FormField';
import Row from '../../../../components/Row';
import Section from '../../../../components/Section';

export const FIGURES = [
  { name: 'servingG', label: 'Serving (g)', inputMode: 'numeric', next: 'calories' },
  { name: 'calories', label: 'Calories (kcal)', inputMode: 'numeric', next: 'proteinG' },
  { name: 'proteinG', label: 'Protein (g)', next: 'carbsG' },
  { name: 'carbsG', label: 'Carbs (g)', next: 'fatG' },
  { name: 'fatG', label: 'Fat (g)', next: 'fiberG' },
  // Return must not save the dish before its allergens have been seen.
  { name: 'fiberG', label: 'Fibre (g)', onSubmitEditing: null },
];

export default function NutritionFields({ form }) {
  return (
    <Section title="Nutrition" aside="In one bowl">
      <Row gap={12} align="flex-start" wrap>
        {FIGURES.map((figure) => (
          <View key={figure.name} style={styles.half}>
            <FormField form={form} inputMode="decimal" {...figure} />
          </View>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: '40%', flexGrow: 1 },
});
