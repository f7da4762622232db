import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { COLUMN, GUTTER, TAB_BAR } from '../utils/theme';
import Footer from './Footer';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';
import Stack from './Stack';

const useIsInTabs = () => useContext(BottomTabBarHeightContext) !== undefined;

// A component, because `useScrollToTop` throws on the screens that render outside a navigator.
function ScrollToTopOnTabPress({ scrollRef }) {
  useScrollToTop(scrollRef);
  return null;
}

/** The style for a scroller's content that keeps it clear of the tab bar and the home bar. */
export function useContentStyle({ footer }) {
  const { bottom } = useSafeAreaInsets();
  const inTabs = useIsInTabs();
  const covered = (footer ? 0 : bottom) + (inTabs ? TAB_BAR.height + TAB_BAR.margin : 0);
  return {
    ...COLUMN,
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
    paddingBottom: covered + 20,
  };
}

/**
 * The page around the scroller in `scrollRef`. `header` replaces the default one (`title`, `subtitle`,
 * `aside`), `pinned` is fixed under it, and `footer` stays above the keyboard.
 */
export default function ScreenFrame({ scrollRef, header, pinned, footer, children, ...heading }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const inTabs = useIsInTabs();
  return (
    <LinearGradient
      colors={[colors.pageTop, colors.pageBottom]}
      locations={[0, 0.5]}
      style={styles.page}
    >
      <Stack gap={10} style={[styles.top, { paddingTop: insets.top + 14 }]}>
        {header ?? <ScreenHeader {...heading} />}
        <OfflineBanner />
        {pinned}
      </Stack>
      {children}
      {inTabs && <ScrollToTopOnTabPress scrollRef={scrollRef} />}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  top: { ...COLUMN, paddingHorizontal: GUTTER, paddingBottom: 8 },
});
