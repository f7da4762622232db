import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../utils/theme';
import Divider from './Divider';
import Skeleton from './Skeleton';
import SkeletonShape from './SkeletonShape';
import Stack from './Stack';

/** A loading card whose banner, `height` tall, has text and a bowl. `children` go under the banner. */
export default function SkeletonBanner({ height = 176, children }) {
  const bowlSize = height + 36;
  return (
    <Skeleton>
      <View style={styles.flush}>
        <Stack gap={12} style={[styles.banner, { height }]}>
          <SkeletonShape width={bowlSize} height={bowlSize} style={styles.bowl} />
          <SkeletonShape width="24%" height={16} />
          <SkeletonShape width="46%" height={22} />
          <SkeletonShape width="36%" />
        </Stack>
        {children && <Divider />}
        {children && <Stack style={styles.body}>{children}</Stack>}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: -GUTTER },
  banner: { paddingLeft: GUTTER, justifyContent: 'center', overflow: 'hidden' },
  bowl: { position: 'absolute', left: '60%' },
  body: { paddingHorizontal: GUTTER, paddingVertical: 12 },
});
