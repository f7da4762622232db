import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import { GUTTER } from '../../../utils/theme';

const LEAD = 120;

export default function StatusFilters({ filters, orders, chosen, onChoose }) {
  const strip = useRef(null);
  const [offsets, setOffsets] = useState({});
  const x = Math.max(0, (offsets[chosen] ?? 0) - LEAD);

  // Staff home can choose a filter whose chip is off the edge.
  useEffect(() => {
    strip.current.scrollTo({ x, animated: false });
  }, [x]);

  function renderChip({ value, label, fits }) {
    const count = orders.filter(fits).length;
    const saysNothing = count === 0 || (value === 'unfinished' && count === orders.length);
    if (saysNothing && value !== chosen) return null;
    return (
      <Chip
        key={value}
        role="radio"
        label={`${label} · ${count}`}
        chosen={value === chosen}
        onPress={() => onChoose(value)}
        onLayout={({ nativeEvent: { layout } }) =>
          setOffsets((all) => ({ ...all, [value]: layout.x }))
        }
      />
    );
  }

  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <Row role="radiogroup" aria-label="Show" gap={8} style={styles.chips}>
        {filters.map(renderChip)}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The strip runs to the screen's edges, with room inside for the chosen chip's glow.
  strip: { marginHorizontal: -GUTTER, marginTop: -8, marginBottom: -14 },
  chips: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 16 },
});
