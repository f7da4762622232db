import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS } from '../utils/theme';

/** A placeholder for a line of text, a button or a picture inside a Skeleton card. */
export default function SkeletonShape({ width, height = 12, radius = RADIUS.pill, style }) {
  const backgroundColor = useTheme().colors.line;
  return <View style={[{ width, height, borderRadius: radius, backgroundColor }, style]} />;
}
