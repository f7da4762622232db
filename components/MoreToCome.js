import { StyleSheet, View } from 'react-native';
import { useOnline } from '../hooks/useOnline';
import { GAP } from '../utils/theme';
import Skeleton from './Skeleton';
import Text from './Text';

/** The foot of a list that has another page. */
export default function MoreToCome() {
  return useOnline() ? (
    <View style={styles.foot}>
      <Skeleton height={64} />
    </View>
  ) : (
    <Text type="small" color="soft" align="center" style={styles.foot}>
      Older ones will load when you&apos;re back online.
    </Text>
  );
}

const styles = StyleSheet.create({
  foot: { marginTop: GAP },
});
