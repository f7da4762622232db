import { useState } from 'react';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import BowlPicture from '../../components/BowlPicture';
import { themedStyles } from '../../context/ThemeContext';
import { getFontScale } from '../../utils/fontScale';
import { RADIUS } from '../../utils/theme';

const ASPECT = 1.08;
const SMALLEST_WITH_BADGES = 260;

/** The two house bowls, as large as the room that the form leaves them. */
export default function BowlsHero() {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const fit = ({ nativeEvent: { layout } }) =>
    setWidth(Math.min(layout.width, layout.height * ASPECT));

  return (
    <View aria-hidden onLayout={fit} style={styles.room}>
      <View style={[styles.stage, { width }]}>
        <View style={[styles.mat, styles.saladMat]}>
          <BowlPicture type="salad" size={width * 0.76} />
        </View>
        <View style={[styles.mat, styles.fruitMat]}>
          <BowlPicture type="fruit" size={width * 0.48} />
        </View>
        {width >= SMALLEST_WITH_BADGES * getFontScale() && (
          <>
            <Badge raised tone="fruit" icon="sunny" label="Cut fresh daily" style={styles.upper} />
            <Badge raised tone="salad" icon="leaf" label="All vegetarian" style={styles.lower} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => {
  const floating = { position: 'absolute', paddingVertical: 7, boxShadow: shadows.card };
  return {
    room: { flexGrow: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
    stage: { position: 'absolute', aspectRatio: ASPECT },
    mat: {
      position: 'absolute',
      aspectRatio: 1,
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    saladMat: { left: 0, top: 0, width: '79%', backgroundColor: colors.saladTint },
    fruitMat: { right: 0, bottom: 0, width: '50%', backgroundColor: colors.fruitTint },
    upper: { ...floating, right: 0, top: '7%' },
    lower: { ...floating, left: 0, bottom: '10%' },
  };
});
