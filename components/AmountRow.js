import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

const CHEVRON = 14;

/**
 * A line of a statement: a `title` over its `detail`, an `amount` over its `caption`, and a `note`
 * under both. A row with an `icon` keeps room for the chevron, so that a list's amounts line up.
 */
export default function AmountRow({
  icon,
  tone,
  leading,
  title,
  detail,
  amount,
  amountColor,
  caption,
  captionColor = 'soft',
  note,
  ...props
}) {
  const Line = props.onPress ? Touchable : View;
  return (
    <Line accessible style={styles.row} {...props}>
      {leading ?? <IconDisc name={icon} tone={tone} size={36} />}
      <Stack gap={1} grow>
        <Row gap={8} align="baseline">
          <Text type="heading" grow>
            {title}
          </Text>
          <Text type="heading" color={amountColor} align="right" style={styles.figure}>
            {amount}
          </Text>
        </Row>
        <Row gap={8} align="baseline">
          <Text type="small" color="soft" grow>
            {detail}
          </Text>
          <Text type="smallStrong" color={captionColor} align="right" style={styles.figure}>
            {caption}
          </Text>
        </Row>
        {Boolean(note) && (
          <Text type="small" style={styles.note}>
            {note}
          </Text>
        )}
      </Stack>
      {icon && (
        <View style={styles.chevron}>
          {props.onPress && <Icon name="chevron-forward" size={CHEVRON} color="hint" />}
        </View>
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, flexDirection: 'row', gap: 10 },
  figure: { maxWidth: '60%' },
  note: { marginTop: 4 },
  chevron: { width: CHEVRON, marginLeft: -4, marginRight: -6, marginTop: 13 },
});
