import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isOverdue } from '#domain/fulfilment/statusPath';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { themedStyles, useTheme } from '../../../context/ThemeContext';
import { getFontScale } from '../../../utils/fontScale';
import { COLUMN, GUTTER, RADIUS, TAB_BAR, TOUCH } from '../../../utils/theme';
import NextStep from './NextStep';
import RidersButton from './RidersButton';

const TALLEST = 120;

export const RoomForWorkBar = () => <View style={{ height: TALLEST * getFontScale() }} />;

/** Floats over the tab bar, and acts on the ticked orders, or with none ticked on all in view. */
export default function WorkBar({ view, work, now }) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR.height + TAB_BAR.margin + 8;
  const { pageBottom } = useTheme().colors;
  const byHand = view.ticked.length > 0;
  const orders = byHand ? view.ticked : view.workable;
  const chooseRiders = () => work.open({ kind: 'riders', orders, byHand });
  const askFailReason = () => work.open({ kind: 'end', to: 'failed', orders });
  // Riders see only today's drops, so an overdue order can be ended but not handed over.
  const areOverdue = isOverdue(orders[0], now);

  return (
    <View style={[styles.place, { paddingBottom: bottom }]}>
      <LinearGradient
        colors={[`${pageBottom}00`, pageBottom]}
        locations={[0, 0.3]}
        style={styles.fade}
      />
      <Stack gap={0} role="toolbar" aria-label="Move and assign" style={styles.bar}>
        {byHand && (
          <Row gap={0} wrap style={styles.selection}>
            <Text type="label" aria-live="polite" style={styles.count}>
              {orders.length} selected
            </Text>
            <Button
              compact
              needsConnection
              kind="quiet"
              label={orders.length === 1 ? 'Cancel order' : 'Cancel orders'}
              onPress={() => work.open({ kind: 'cancel', orders })}
            />
            <Button compact kind="quiet" label="Clear" onPress={view.clearTicks} />
          </Row>
        )}
        <Row gap={8} wrap style={styles.actions}>
          {!areOverdue && <RidersButton onPress={chooseRiders} />}
          {areOverdue && byHand && (
            <Button
              compact
              kind="soft"
              label="Not delivered"
              onPress={askFailReason}
              style={styles.failButton}
            />
          )}
          <NextStep {...{ orders, byHand, work, now }} onNoRider={chooseRiders} />
        </Row>
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  place: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: GUTTER },
  fade: { position: 'absolute', top: -28, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  bar: {
    ...COLUMN,
    padding: 7,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  actions: { minHeight: TOUCH, alignContent: 'center' },
  failButton: { flexGrow: 1 },
  selection: { marginTop: -6 },
  count: { flexGrow: 1, marginLeft: 8, paddingVertical: 8 },
}));
