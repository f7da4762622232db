import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconDisc from '../../../components/IconDisc';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { getFontScale } from '../../../utils/fontScale';
import SummaryLine from './SummaryLine';

/** A way into one of the kitchen's screens: a row of a list, or a `tile`. */
export default function Destination({ tile, icon, tone, title, summary, onPress }) {
  const disc = (
    <IconDisc name={icon} tone={summary?.urgent ? 'warning' : tone} size={tile ? 44 : 36} />
  );
  const words = (
    <Stack gap={0} grow={!tile}>
      <Text type="heading">{title}</Text>
      <SummaryLine summary={summary} />
    </Stack>
  );
  return tile ? (
    <Card style={styles.tile} onPress={onPress}>
      {disc}
      {words}
    </Card>
  ) : (
    <Touchable style={styles.row} onPress={onPress}>
      {disc}
      {words}
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 130 * getFontScale(), padding: 14 },
  row: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
