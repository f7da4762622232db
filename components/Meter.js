import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useTheme } from '../context/ThemeContext';

/** A bar filled to `share`, from 0 to 1. It is decoration: put the figure beside it in words. */
export default function Meter({ share, color, track = 'line', height, style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Bar
        width={null}
        height={height}
        borderWidth={0}
        animated={false}
        progress={share}
        color={colors[color] ?? color}
        unfilledColor={colors[track]}
      />
    </View>
  );
}
