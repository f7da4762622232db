import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BowlPicture from './BowlPicture';
import Icon from './Icon';
import { useTheme } from '../context/ThemeContext';
import { RADIUS } from '../utils/theme';

const isOblong = ({ width, height }) => Math.abs(width / height - 1) > 0.05;

/** A square picture sits round on its type's tint, placed by `plateStyle`. Any other fills the frame. */
export default function DishPicture({ item: { type, photoUrl }, full, style, plateStyle }) {
  const { ink, ground } = useTheme().tones[type];
  const [oblong, setOblong] = useState(false);
  return (
    <View style={[styles.frame, { backgroundColor: ground }, style]}>
      <Icon name="leaf-outline" size={32} color={ink} style={styles.waiting} />
      <BowlPicture
        type={type}
        photoUrl={photoUrl}
        full={full}
        onLoad={({ source }) => setOblong(isOblong(source))}
        style={oblong ? StyleSheet.absoluteFill : [styles.plate, plateStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  waiting: { opacity: 0.3 },
  plate: { position: 'absolute', aspectRatio: 1, borderRadius: RADIUS.pill },
});
