import { StyleSheet } from 'react-native';
import Stack from '../../../components/Stack';
import { useTheme } from '../../../context/ThemeContext';

/** A cell of a dish's column in the count table, in the tint of its bowl type. */
export default function DishCell({ type, style, children }) {
  const backgroundColor = useTheme().tones[type].ground;
  return (
    <Stack gap={2} align="center" grow style={[styles.cell, { backgroundColor }, style]}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', paddingHorizontal: 4 },
});
