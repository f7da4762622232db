import { useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { themedStyles } from '../context/ThemeContext';
import { useLasting } from '../hooks/useLasting';
import { useOnline } from '../hooks/useOnline';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { MAX_HEADER_FONT_SCALE } from '../utils/fontScale';
import { COLUMN, GAP, GUTTER, RADIUS } from '../utils/theme';
import Footer from './Footer';
import IconButton from './IconButton';
import Layer from './Layer';
import OfflineStrip from './OfflineStrip';
import OverlayHost from './OverlayHost';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const RISE = 320;
const DRAG_TO_CLOSE = 110;

/** A bottom sheet with a pinned `footer`. It is open while mounted on the focused screen. */
export default function Sheet({ title, subtitle, footer, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offline = useLasting(!useOnline());
  const scrollRef = useScrollToFocusedInput();
  const drop = useSharedValue(RISE);
  useEffect(() => drop.set(withTiming(0, { duration: 220 })), [drop]);

  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const dimming = useAnimatedStyle(() => ({ opacity: 1 - drop.get() / RISE }));
  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && translationY > DRAG_TO_CLOSE) scheduleOnRN(onClose);
      drop.set(withTiming(0));
    });

  return (
    <Layer label={title} onBack={onClose}>
      <GestureHandlerRootView style={styles.stage}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, dimming]} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.stage}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={[styles.outside, { minHeight: insets.top + 32 }]}
          />
          <Animated.View style={[styles.sheet, sliding]}>
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={styles.head}>
                <View style={styles.handle} />
                <Row>
                  <Stack gap={0} grow>
                    <Text
                      type="title"
                      role="heading"
                      aria-level={2}
                      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                    >
                      {title}
                    </Text>
                    {Boolean(subtitle) && (
                      <Text type="small" color="soft" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                        {subtitle}
                      </Text>
                    )}
                  </Stack>
                  <IconButton icon="close" label="Close" onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.body,
                !footer && { paddingBottom: insets.bottom + 24 },
              ]}
            >
              {children}
            </ScrollView>
            {footer && (
              <Footer>
                {offline && <OfflineStrip />}
                {footer}
              </Footer>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
        <OverlayHost overSheet />
      </GestureHandlerRootView>
    </Layer>
  );
}

const useStyles = themedStyles(({ colors, isDark }) => ({
  stage: { flex: 1, overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  outside: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: isDark ? colors.pageTop : colors.pageBottom,
  },
  head: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 4, gap: 6 },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  body: { padding: GUTTER, paddingTop: 8, gap: GAP },
}));
