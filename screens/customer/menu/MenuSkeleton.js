import { StyleSheet, View } from 'react-native';
import BowlPair from '../../../components/BowlPair';
import Skeleton from '../../../components/Skeleton';
import SkeletonShape from '../../../components/SkeletonShape';
import Stack from '../../../components/Stack';

const HEADING_WIDTHS = [150, 180, 90];

const renderCard = () => (
  <Skeleton>
    <View style={styles.picture}>
      <SkeletonShape width="100%" height="auto" style={styles.plate} />
    </View>
    <Stack gap={9} style={styles.text}>
      <SkeletonShape width="70%" height={14} />
      <SkeletonShape width="90%" height={9} />
    </Stack>
  </Skeleton>
);

export default function MenuSkeleton() {
  return HEADING_WIDTHS.map((width) => (
    <Stack key={width} gap={10}>
      <Skeleton height={22} width={width} />
      <BowlPair cardOf={renderCard} />
    </Stack>
  ));
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 1.05, paddingTop: 14, overflow: 'hidden' },
  plate: { aspectRatio: 1 },
  text: { paddingVertical: 15 },
});
