import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../context/ThemeContext';

export default function Icon({ name, size = 20, color = 'ink', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
