import { StyleSheet } from 'react-native';
import { ALLERGEN_NAMES } from '#domain/bowls';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { getFontScale } from '../../../utils/fontScale';
import AllergenPicture from './AllergenPicture';

export default function AllergenTile({ allergen, avoided, disabled, onChange }) {
  const { title, detail } = ALLERGEN_NAMES[allergen];
  return (
    <Card
      haptic
      role="switch"
      aria-label={`Avoid ${allergen}: ${detail}`}
      aria-checked={avoided}
      chosen={avoided}
      disabled={disabled}
      gap={0}
      style={[styles.tile, disabled && styles.off]}
      onPress={() => onChange(!avoided)}
    >
      <Row gap={4} align="flex-start" justify="space-between" style={styles.top}>
        <AllergenPicture allergen={allergen} size={40} />
        {avoided ? (
          <Badge tone="danger" icon="ban" label="Avoid" />
        ) : (
          <Icon name="ellipse-outline" size={22} color="hint" />
        )}
      </Row>
      <Text type="heading">{title}</Text>
      <Text type="small" color="soft">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 130 * getFontScale(), padding: 12 },
  top: { marginBottom: 6 },
  off: { opacity: 0.55 },
});
