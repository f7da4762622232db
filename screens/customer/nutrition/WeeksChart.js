import { View } from 'react-native';
import { grams, kcal } from '#domain/menu/nutrition';
import { counted, dayAndMonth, weekInWords } from '#domain/wording';
import BarChart from '../../../components/BarChart';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useToday } from '../../../hooks/useNow';

const MEASURES = {
  proteinG: { label: 'Protein', color: 'salad', inWords: (amount) => `${grams(amount)} protein` },
  calories: { label: 'Calories', color: 'carbs', inWords: kcal },
};
const CHOICES = Object.entries(MEASURES).map(([value, { label }]) => ({ value, label }));

/** One `measure` across `weeks`, with the chosen `week` spelt out above the bars. */
export default function WeeksChart({ weeks, week, onWeek, measure, onMeasure }) {
  const today = useToday();
  const { label, color, inWords } = MEASURES[measure];
  const bars = weeks.map(({ monday, [measure]: value }) => ({
    key: monday,
    value,
    figure: value.toLocaleString('en-IN'),
    caption: dayAndMonth(monday),
    spoken: `${weekInWords(monday, today)}: ${inWords(value)}`,
  }));

  return (
    <>
      <ChipGroup label="Measure" options={CHOICES} value={measure} onChange={onMeasure} fill />
      <Card gap={14}>
        <Stack gap={0}>
          <Text type="small" color="soft">
            {weekInWords(week.monday, today)}, from {counted(week.deliveries.length, 'bowl')}
          </Text>
          <Text type="display" maxFontSizeMultiplier={1.4}>
            {inWords(week[measure])}
          </Text>
        </Stack>
        <View style={{ marginHorizontal: -8 }}>
          <BarChart
            label={`${label} by week`}
            bars={bars}
            color={color}
            minColumnWidth={44}
            chosen={week.monday}
            onChoose={onWeek}
          />
        </View>
      </Card>
    </>
  );
}
