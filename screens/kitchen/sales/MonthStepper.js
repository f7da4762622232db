import { firstDayOf, monthAfter, monthBefore } from '#domain/sales';
import { monthAndYear } from '#domain/wording';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { themedStyles } from '../../../context/ThemeContext';
import { RADIUS } from '../../../utils/theme';

export default function MonthStepper({ month, max, onChange }) {
  const styles = useStyles();
  return (
    <Row style={styles.capsule}>
      <IconButton
        haptic
        icon="caret-back"
        color="link"
        label="Previous month"
        style={styles.step}
        onPress={() => onChange(monthBefore(month))}
      />
      <Text type="heading" align="center" aria-live="polite" grow>
        {monthAndYear(firstDayOf(month))}
      </Text>
      <IconButton
        haptic
        icon="caret-forward"
        color="link"
        label="Next month"
        style={styles.step}
        disabled={month >= max}
        onPress={() => onChange(monthAfter(month))}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  capsule: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  step: { borderWidth: 0 },
}));
