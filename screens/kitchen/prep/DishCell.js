import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';

/** A cell of a dish's `column` in the count table, in the tint of its bowl type. */
export default function DishCell({ column: { type, width }, style, children }) {
  const { colors, tones } = useTheme();
  const columnStyle = { width, backgroundColor: tones[type].ground, borderColor: colors.card };
  return <View style={[styles.cell, columnStyle, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  // The border separates two dishes of the same type, which share a tint.
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRightWidth: 2,
  },
});
