import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { GUTTER, RADIUS } from '../utils/theme';
import BowlPicture from './BowlPicture';
import Stack from './Stack';
import Touchable from './Touchable';

/** The tinted top of a flush card: `children` at the left, and a big bowl running off the right. */
export default function BowlBanner({ type, photoUrl, faded, children, ...props }) {
  const { ground } = useTheme().tones[type];
  const Surface = props.onPress ? Touchable : View;
  return (
    <View style={[styles.ground, { backgroundColor: ground }]}>
      <Surface style={styles.banner} {...props}>
        <View style={styles.stand}>
          <BowlPicture
            full
            type={type}
            photoUrl={photoUrl}
            style={[styles.bowl, faded && styles.faded]}
          />
        </View>
        <Stack gap={6} align="flex-start" style={styles.words}>
          {children}
        </Stack>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { overflow: 'hidden' },
  banner: { minHeight: 176, justifyContent: 'center' },
  stand: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '54%',
    width: '60%',
    maxWidth: 260,
    justifyContent: 'center',
  },
  bowl: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.pill },
  faded: { opacity: 0.4 },
  words: { width: '54%', paddingLeft: GUTTER, paddingVertical: 14 },
});
