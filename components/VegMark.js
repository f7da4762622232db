import { StyleSheet, View } from 'react-native';

// India's vegetarian mark is green on white, whatever the theme.
const GREEN = '#0f8a3c';

export default function VegMark({ style }) {
  return (
    <View accessible role="img" aria-label="Vegetarian" style={[styles.square, style]}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 16,
    height: 16,
    borderRadius: 3,
    borderWidth: 1.5,
    borderColor: GREEN,
    backgroundColor: '#ffffff',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: GREEN },
});
