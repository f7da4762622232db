import { StyleSheet, View } from 'react-native';
import { DAILY_CALORIES, kcal } from '#domain/menu/nutrition';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import CalorieRing from './CalorieRing';

const NUTRIENTS = {
  proteinG: { name: 'Protein', color: 'salad' },
  carbsG: { name: 'Carbs', color: 'carbs' },
  fatG: { name: 'Fat', color: 'fat' },
  fiberG: { name: 'Fibre', color: 'line' },
};

export default function NutritionCard({ item }) {
  const { colors } = useTheme();
  return (
    <Card gap={12}>
      <Row gap={18} justify="center" wrap>
        <CalorieRing dish={item} colorOf={(field) => NUTRIENTS[field].color} />
        <Stack role="table" aria-label="Nutrition in one bowl" gap={6} style={styles.table}>
          {Object.entries(NUTRIENTS).map(([field, { name, color }]) => (
            <Row key={field} accessible role="row" gap={8}>
              <View style={[styles.dot, { backgroundColor: colors[color] }]} />
              <Text role="rowheader" style={styles.name}>
                {name}
              </Text>
              <Text role="cell" type="strong">
                {item[field].toFixed(1)} g
              </Text>
            </Row>
          ))}
        </Stack>
      </Row>
      <Divider />
      <Text type="small" color="soft">
        An average active adult needs about {kcal(DAILY_CALORIES)} a day, though needs vary. This
        bowl is {Math.round((100 * item.calories) / DAILY_CALORIES)}% of that.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, maxWidth: '100%' },
  name: { flexGrow: 1 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
