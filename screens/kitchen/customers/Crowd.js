import { View } from 'react-native';
import { counted } from '#domain/wording';
import Avatar from '../../../components/Avatar';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { themedStyles } from '../../../context/ThemeContext';
import { useKitchenFigures } from '../../../hooks/useSettings';
import { GUTTER, RADIUS } from '../../../utils/theme';

const FACES = 3;

/** The tinted top of the search card: how many customers there are, beside the latest `buyers`. */
export default function Crowd({ buyers = [] }) {
  const styles = useStyles();
  const figures = useKitchenFigures().data;
  return (
    <Row style={styles.ground}>
      <Stack gap={0} grow>
        <Text type="title">{figures ? counted(figures.customers, 'customer') : 'Find anyone'}</Text>
        <Text type="small" color="soft">
          Passes, deliveries, refunds
        </Text>
      </Stack>
      <Row gap={0} style={styles.faces}>
        {buyers.slice(0, FACES).map(({ id, name, passType }) => (
          <View key={id} style={styles.face}>
            <Avatar name={name} tone={passType} size={40} />
          </View>
        ))}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ground: { padding: GUTTER, backgroundColor: colors.saladTint },
  faces: { paddingLeft: 9 },
  face: { marginLeft: -9, padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
