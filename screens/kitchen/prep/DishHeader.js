import { StyleSheet } from 'react-native';
import { bowlsInWords } from '#domain/booking/planWords';
import BowlPicture from '../../../components/BowlPicture';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { GUTTER, RADIUS } from '../../../utils/theme';
import DishCell from './DishCell';

/**
 * The header of one dish's `column`. A column is too narrow for a dish name, so the name is in a band
 * that runs from the table's left edge to the column. `columnsToRight` continue down past it.
 */
export default function DishHeader({ column, columnsToRight, pictureSize }) {
  const { colors, tones } = useTheme();
  const { type, name, photoUrl, bowls } = column;
  const typeBehindCorner = columnsToRight[0]?.type ?? type;

  return (
    <Row gap={0} align="stretch" style={{ backgroundColor: tones[typeBehindCorner].ground }}>
      <Stack
        gap={0}
        grow
        style={[styles.name, { backgroundColor: tones[type].ground, borderColor: colors.card }]}
      >
        <Text type="heading">{name}</Text>
        <Text type="smallStrong" color={type}>
          {bowlsInWords(bowls, type)}
        </Text>
      </Stack>
      <DishCell column={column} style={styles.corner}>
        <BowlPicture type={type} photoUrl={photoUrl} size={pictureSize} />
      </DishCell>
      {columnsToRight.map((other) => (
        <DishCell key={other.id} column={other} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { justifyContent: 'center', paddingVertical: 8, paddingLeft: GUTTER, borderTopWidth: 2 },
  corner: { paddingVertical: 5, borderTopWidth: 2, borderTopRightRadius: RADIUS.card },
});
