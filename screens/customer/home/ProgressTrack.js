import { Fragment } from 'react';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { STATUS_LOOKS } from '../../../components/StatusBadge';
import { themedStyles, useTheme } from '../../../context/ThemeContext';
import { RADIUS } from '../../../utils/theme';

const STOPS = ['preparing', 'packed', 'out_for_delivery', 'delivered'];

/** How far a bowl is from kitchen to desk. The status badge says the same to a screen reader. */
export default function ProgressTrack({ delivery }) {
  const styles = useStyles();
  const reached = { backgroundColor: useTheme().colors[delivery.type] };
  const at = STOPS.indexOf(delivery.status);
  return (
    <Row aria-hidden gap={4} style={styles.track}>
      {STOPS.map((status, i) => (
        <Fragment key={status}>
          {i > 0 && <View style={[styles.leg, i <= at && reached]} />}
          <View style={[styles.stop, i <= at && reached]}>
            <Icon name={STATUS_LOOKS[status].icon} size={15} color={i <= at ? 'card' : 'hint'} />
          </View>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', paddingRight: 4 },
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
