import { View } from 'react-native';
import { themedStyles } from '../context/ThemeContext';
import { RADIUS } from '../utils/theme';
import Row from './Row';
import Skeleton from './Skeleton';
import Stack from './Stack';

const ROW_HEIGHT = 76;
const TITLE_WIDTHS = ['52%', '68%', '40%'];

/** A column of cards, one for each of `heights`, with as many rows sketched in as each has room for. */
export default function SkeletonCards({ heights = [96, 96, 96] }) {
  const styles = useStyles();
  return heights.map((height, card) => (
    <Skeleton key={card} height={height}>
      {Array.from({ length: Math.max(1, Math.floor(height / ROW_HEIGHT)) }, (_, row) => (
        <Row key={row} gap={12}>
          {height >= ROW_HEIGHT && <View style={[styles.bone, styles.picture]} />}
          <Stack gap={8} grow>
            <View
              style={[styles.bone, { width: TITLE_WIDTHS[(card + row) % TITLE_WIDTHS.length] }]}
            />
            <View style={[styles.bone, styles.detail]} />
          </Stack>
        </Row>
      ))}
    </Skeleton>
  ));
}

const useStyles = themedStyles(({ colors }) => ({
  bone: { height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  picture: { width: 44, height: 44 },
  detail: { width: '88%', height: 9, opacity: 0.7 },
}));
