import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';

/** A cell of a dish's `column` in the count table, in the tint of its bowl type. */
export default function DishCell({ column: { type, width }, style, children }) {
  const backgroundColor = useTheme().tones[type].ground;
  return <View style={[styles.cell, { width, backgroundColor }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
});
