import { StyleSheet } from 'react-native';
import Skeleton from '../../../components/Skeleton';
import SkeletonShape from '../../../components/SkeletonShape';

const HEIGHT = 138;
const BOWL_SIZE = 124;

export default function TicketSkeleton() {
  return (
    <Skeleton height={HEIGHT}>
      <SkeletonShape width="32%" height={18} />
      <SkeletonShape width="52%" />
      <SkeletonShape width="40%" />
      <SkeletonShape width={BOWL_SIZE} height={BOWL_SIZE} style={styles.bowl} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  bowl: { position: 'absolute', top: (HEIGHT - BOWL_SIZE) / 2, right: -26 },
});
