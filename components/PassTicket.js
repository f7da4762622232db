import { StyleSheet, View } from 'react-native';
import BowlPicture from './BowlPicture';
import Card from './Card';
import Perforation from './Perforation';
import Stack from './Stack';
import { useTheme } from '../context/ThemeContext';
import { GUTTER } from '../utils/theme';

const BOWL = 132;

/** A card shaped like a ticket: `children` on its face, and a bowl on its perforated stub. */
export default function PassTicket({ type, photoUrl, children, ...card }) {
  const { tones } = useTheme();
  return (
    <Card flush style={styles.ticket} {...card}>
      <Stack gap={3} grow style={styles.face}>
        {children}
      </Stack>
      <View aria-hidden style={[styles.stub, { backgroundColor: tones[type].ground }]}>
        <BowlPicture type={type} photoUrl={photoUrl} size={BOWL} style={styles.bowl} />
        <Perforation edge="left" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { flexDirection: 'row' },
  face: { paddingLeft: GUTTER, paddingRight: 10, paddingVertical: 13, justifyContent: 'center' },
  stub: { width: '32%', maxWidth: BOWL + 28, justifyContent: 'center' },
  bowl: { position: 'absolute', left: 14 },
});
