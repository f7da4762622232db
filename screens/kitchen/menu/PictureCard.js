import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import DishPicture from '../../../components/DishPicture';
import Stack from '../../../components/Stack';

/** A card of the editor's lists: the picture of `item`, and `children` beside it. */
export default function PictureCard({ item, onPress, children }) {
  return (
    <Card flush onPress={onPress} style={styles.card}>
      <DishPicture item={item} style={styles.picture} plateStyle={styles.plate} />
      <Stack gap={2} grow style={styles.words}>
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  picture: { width: '28%', maxWidth: 100, minHeight: 100 },
  plate: { width: '88%' },
  words: { padding: 12, justifyContent: 'center' },
});
