import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { getFontScale } from '../../../utils/fontScale';

const SHORTCUTS = [
  { label: 'Menu', icon: 'leaf-outline', screen: 'Menu' },
  { label: 'Schedule', icon: 'calendar-outline', screen: 'Schedule' },
  { label: 'Buy pass', icon: 'ticket-outline', screen: 'BuyPass' },
];

export default function Shortcuts() {
  const navigation = useNavigation();
  return (
    <Row align="stretch" wrap>
      {SHORTCUTS.map(({ label, icon, screen }) => (
        <Card key={screen} gap={4} style={styles.tile} onPress={() => navigation.navigate(screen)}>
          <Icon name={icon} size={24} color="link" />
          <Text type="label">{label}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 84 * getFontScale(),
    paddingHorizontal: 8,
    paddingVertical: 11,
    alignItems: 'center',
  },
});
