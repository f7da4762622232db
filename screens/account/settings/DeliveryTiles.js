import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { avoidedInWords } from '#domain/menu/clashes';
import { listed } from '#domain/wording';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconDisc from '../../../components/IconDisc';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useAddresses } from '../../../hooks/useAddresses';
import { useProfile } from '../../../hooks/useProfile';
import { getFontScale } from '../../../utils/fontScale';

export default function DeliveryTiles() {
  const { navigate } = useNavigation();
  const labels = useAddresses().data?.map(({ label }) => label) ?? [];
  const tiles = {
    Addresses: {
      icon: 'location',
      tone: 'fruit',
      title: 'Addresses',
      detail: listed(labels) || 'Where bowls go',
    },
    Avoid: {
      icon: 'leaf',
      tone: 'salad',
      title: 'What I avoid',
      detail: avoidedInWords(useProfile()) ?? 'Nothing yet',
    },
  };
  return (
    <Row gap={12} align="stretch" wrap>
      {Object.entries(tiles).map(([screen, { icon, tone, title, detail }]) => (
        <Card key={screen} gap={0} style={styles.tile} onPress={() => navigate(screen)}>
          <Row justify="space-between" style={styles.marks}>
            <IconDisc name={icon} tone={tone} size={36} />
            <Icon name="chevron-forward" size={16} />
          </Row>
          <Text type="heading">{title}</Text>
          <Text type="small" color="soft" numberOfLines={2}>
            {detail}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 130 * getFontScale(), padding: 14 },
  marks: { marginBottom: 8 },
});
