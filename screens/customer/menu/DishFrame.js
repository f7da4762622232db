import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DishPicture from '../../../components/DishPicture';
import Footer from '../../../components/Footer';
import IconButton from '../../../components/IconButton';
import OfflineBanner from '../../../components/OfflineBanner';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { themedStyles } from '../../../context/ThemeContext';
import { MAX_HEADER_FONT_SCALE } from '../../../utils/fontScale';
import { COLUMN, GUTTER, RADIUS, TOUCH } from '../../../utils/theme';

const PICTURE = 316;
const PLATE = 280;
const BAR = { above: 14, below: 8 };
const PICTURE_GONE = PICTURE - BAR.above - TOUCH - BAR.below;

/** A page that opens on a tall picture, with a title bar that fades in as the picture leaves. */
export default function DishFrame({ item, footer, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const titled = useSharedValue(false);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    titled.set(contentOffset.y > PICTURE_GONE),
  );
  const fading = useAnimatedStyle(() => ({
    opacity: withTiming(titled.get() ? 1 : 0, { duration: 160 }),
  }));

  return (
    <View style={styles.page}>
      <IconButton
        icon="chevron-back"
        label="Back"
        onPress={navigation.goBack}
        style={[styles.back, { top: top + BAR.above }]}
      />
      <Animated.ScrollView tabIndex={0} onScroll={onScroll} scrollEventThrottle={16}>
        <DishPicture
          full
          item={item}
          style={[styles.picture, { height: top + PICTURE }]}
          plateStyle={styles.plate}
        />
        <Stack gap={14} style={styles.content}>
          <OfflineBanner />
          {children}
        </Stack>
      </Animated.ScrollView>
      <Animated.View aria-hidden style={[styles.bar, { paddingTop: top + BAR.above }, fading]}>
        <View style={styles.title}>
          <Text type="title" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {item.name}
          </Text>
        </View>
      </Animated.View>
      <Footer>{footer}</Footer>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.pageBottom },
  back: { position: 'absolute', left: GUTTER, zIndex: 1 },
  picture: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  plate: { bottom: 14, width: PLATE },
  content: { ...COLUMN, padding: GUTTER, paddingBottom: 24 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingLeft: GUTTER + TOUCH + 12,
    paddingRight: GUTTER,
    paddingBottom: BAR.below,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.pageTop,
    pointerEvents: 'none',
  },
  title: { minHeight: TOUCH, justifyContent: 'center' },
}));
