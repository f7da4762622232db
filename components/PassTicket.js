import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import BowlPicture from './BowlPicture';
import Card from './Card';
import Stack from './Stack';
import { useTheme } from '../context/ThemeContext';
import { GUTTER } from '../utils/theme';

const BOWL = 132;
const HOLE = 6;

/** A card shaped like a ticket: `children` on its face, and a bowl on its perforated stub. */
export default function PassTicket({ type, children, ...card }) {
  const { colors, tones } = useTheme();
  return (
    <Card flush style={styles.ticket} {...card}>
      <Stack gap={3} grow style={styles.face}>
        {children}
      </Stack>
      <View aria-hidden style={[styles.stub, { backgroundColor: tones[type].ground }]}>
        <BowlPicture type={type} size={BOWL} style={styles.bowl} />
        <Svg width={HOLE} height="100%" style={styles.perforation}>
          <Line
            y1={HOLE}
            y2="100%"
            stroke={colors.card}
            strokeWidth={HOLE}
            strokeLinecap="round"
            strokeDasharray={[0.1, 2 * HOLE]}
          />
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { flexDirection: 'row' },
  face: { paddingLeft: GUTTER, paddingRight: 10, paddingVertical: 13, justifyContent: 'center' },
  stub: { width: '32%', maxWidth: BOWL + 28, justifyContent: 'center' },
  bowl: { position: 'absolute', left: 14 },
  perforation: { position: 'absolute', top: 0, left: 0 },
});
