import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Row from './Row';

/** The tinted band across the top of a flush Card, with something at each end. */
export default function CardStrip({ tone, children }) {
  const { ground } = useTheme().tones[tone];
  return (
    <Row gap={6} justify="space-between" wrap style={[styles.strip, { backgroundColor: ground }]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 14, paddingVertical: 8 },
});
