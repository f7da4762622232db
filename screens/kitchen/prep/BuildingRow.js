import { countOf } from '#domain/fulfilment/prep';
import { counted } from '#domain/wording';
import Text from '../../../components/Text';
import { themedStyles } from '../../../context/ThemeContext';
import { RADIUS } from '../../../utils/theme';
import Tick from './Tick';

/** The tinted top of a building's card. Its orders are the rows that follow. */
export default function BuildingRow({ row: { name, orders }, view }) {
  const styles = useStyles();
  const bowls = counted(countOf(orders).bowls, 'bowl');
  return (
    <Tick label={`${name}, ${bowls}`} orders={orders} view={view} style={styles.strip}>
      <Text type="label" numberOfLines={2} grow>
        {name}
      </Text>
      <Text type="small" color="soft" style={styles.count}>
        {bowls}
      </Text>
    </Tick>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.tint,
  },
  count: { marginLeft: 8, marginRight: 14 },
}));
