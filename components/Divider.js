import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

export default function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}
