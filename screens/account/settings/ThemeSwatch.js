import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { RADIUS, THEMES } from '../../../utils/theme';

const WIDTH = 72;
const HEIGHT = 58;

/** Home in miniature. With two `schemes`, each draws its half. */
export default function ThemeSwatch({ schemes }) {
  const width = WIDTH / schemes.length;
  return (
    <View aria-hidden style={styles.swatch}>
      {schemes.map((scheme, i) => {
        const { colors } = THEMES[scheme];
        const alignItems = schemes.length === 1 ? 'center' : ['flex-end', 'flex-start'][i];
        return (
          <View key={scheme} style={{ flex: 1, alignItems, backgroundColor: colors.pageTop }}>
            <Svg width={width} height={HEIGHT} viewBox={`${i * width} 0 ${width} ${HEIGHT}`}>
              <Rect
                x={3}
                y={9}
                width={66}
                height={40}
                rx={9}
                fill={colors.card}
                stroke={colors.line}
              />
              <Rect x={10} y={17} width={24} height={4} rx={2} fill={colors.ink} />
              <Rect x={10} y={25} width={17} height={3} rx={1.5} fill={colors.hint} />
              <Rect x={10} y={34} width={20} height={8} rx={4} fill={colors.action} />
              <Circle cx={52} cy={29} r={12} fill={colors.saladTint} />
              <Circle cx={52} cy={29} r={7} fill={colors.salad} />
            </Svg>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { flexDirection: 'row', borderRadius: RADIUS.control, overflow: 'hidden' },
});
