import { Fragment } from 'react';
import { View } from 'react-native';
import { timelineOf } from '#domain/orders';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { STATUS_LOOKS } from '../../../components/StatusBadge';
import { themedStyles, useTheme } from '../../../context/ThemeContext';
import { GUTTER, RADIUS } from '../../../utils/theme';

/** How far a bowl is from kitchen to desk. The status badge says the same to a screen reader. */
export default function ProgressTrack({ delivery }) {
  const styles = useStyles();
  const reached = { backgroundColor: useTheme().colors[delivery.type] };
  const [, ...steps] = timelineOf(delivery);
  return (
    <Row aria-hidden gap={4} style={styles.track}>
      {steps.map(({ status, state }, i) => (
        <Fragment key={status}>
          {i > 0 && <View style={[styles.leg, state !== 'ahead' && reached]} />}
          <View style={[styles.stop, state !== 'ahead' && reached]}>
            <Icon
              name={STATUS_LOOKS[status].icon}
              size={15}
              color={state === 'ahead' ? 'hint' : 'card'}
            />
          </View>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { paddingHorizontal: GUTTER, paddingTop: 12 },
  leg: { flex: 1, height: 3, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  stop: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
