import { View } from 'react-native';
import { GAP } from '../utils/theme';

export default function Stack({ gap = GAP, align, grow, style, ...props }) {
  return <View style={[{ gap, alignItems: align }, grow && { flex: 1 }, style]} {...props} />;
}
