import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { themedStyles } from '../../../context/ThemeContext';
import DishCell from './DishCell';

export default function CountRow({ title, detail, isFinal, columns, chosen, onPress }) {
  const styles = useStyles();
  const state = isFinal ? 'Final' : 'Open';
  const counts = columns.map(({ name, bowls }) => `${bowls} ${name}`);
  return (
    <Touchable
      haptic
      role="radio"
      aria-checked={chosen}
      aria-label={[title, detail, state, ...counts].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap={8} grow style={[styles.name, chosen && styles.chosen]}>
        <Icon
          name={chosen ? 'radio-button-on' : 'radio-button-off'}
          color={chosen ? 'action' : 'hint'}
        />
        <Stack gap={0} grow>
          <Row gap={6} align="baseline" wrap>
            <Text type="label">{title}</Text>
            <Text type="tag" color={isFinal ? 'salad' : 'warning'}>
              {state}
            </Text>
          </Row>
          <Text type="small" color="soft">
            {detail}
          </Text>
        </Stack>
      </Row>
      {columns.map((column) => (
        <DishCell key={column.id} column={column}>
          <Text
            type="title"
            color={column.bowls ? column.type : 'soft'}
            maxFontSizeMultiplier={column.maxFontScale}
            fitToLine
          >
            {column.bowls || '–'}
          </Text>
        </DishCell>
      ))}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line },
  name: { paddingVertical: 6, paddingLeft: 12, paddingRight: 4 },
  chosen: { backgroundColor: colors.tint },
}));
