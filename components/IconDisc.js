import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';

/** A tinted circle around an icon, or around `children`. */
export default function IconDisc({ name, tone = 'info', size = 44, children }) {
  const { ink, ground } = useTheme().tones[tone];
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: ground };
  return (
    <View aria-hidden style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      {children ?? <Icon name={name} size={size / 2} color={ink} />}
    </View>
  );
}
