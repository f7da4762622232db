import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { themedStyles } from '../../../context/ThemeContext';
import DishCell from './DishCell';

export const NAME_COLUMN = { width: '50%', paddingVertical: 6, paddingLeft: 12, paddingRight: 4 };

export default function CountRow({ title, detail, isFinal, dishes, chosen, onPress }) {
  const styles = useStyles();
  const state = isFinal ? 'Final' : 'Open';
  const counts = dishes.map(({ name, bowls }) => `${bowls} ${name}`);
  return (
    <Touchable
      haptic
      role="radio"
      aria-checked={chosen}
      aria-label={[title, detail, state, ...counts].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap={8} style={NAME_COLUMN}>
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
      {dishes.map(({ id, type, bowls }) => (
        <DishCell key={id} type={type}>
          <Text type="title" color={bowls ? type : 'soft'} numberOfLines={1} adjustsFontSizeToFit>
            {bowls || '–'}
          </Text>
        </DishCell>
      ))}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line },
}));
