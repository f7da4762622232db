import { StyleSheet } from 'react-native';
import FruitFact from '../../../../components/FruitFact';
import Text from '../../../../components/Text';
import PictureCard from '../PictureCard';

function whereShown([first, ...others]) {
  if (!first) return 'In no bowl yet';
  return `In ${first.name}${others.length ? ` and ${others.length} more` : ''}`;
}

/** A fact, pictured by the first of the `dishes` that show it. */
export default function FactCard({ fact, dishes, onPress }) {
  return (
    <PictureCard item={dishes[0] ?? { type: 'fruit' }} onPress={onPress}>
      <FruitFact fact={fact} />
      <Text type="smallStrong" color={dishes.length ? 'ink' : 'warning'} style={styles.where}>
        {whereShown(dishes)}
      </Text>
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  where: { marginTop: 2 },
});
