import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { firstNameOf } from '#domain/wording';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useAddresses } from '../../../hooks/useAddresses';
import { useProfile } from '../../../hooks/useProfile';
import { MAX_HEADER_FONT_SCALE } from '../../../utils/fontScale';
import Bell from './Bell';
import SmallLink from './SmallLink';

function placeInWords(addresses) {
  if (!addresses) return 'Your addresses';
  const [usual] = addresses;
  return usual ? `${usual.label} · ${usual.area}` : 'Add a delivery address';
}

export default function HomeHeader() {
  const navigation = useNavigation();
  const { name } = useProfile();
  return (
    <Row gap={12}>
      <Stack gap={0} align="flex-start" grow>
        <SmallLink
          icon="location"
          label={placeInWords(useAddresses().data)}
          accessibilityHint="Opens your addresses"
          onPress={() => navigation.navigate('Addresses')}
        />
        <Text
          type="display"
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          numberOfLines={1}
          style={styles.greeting}
        >
          Hello, {firstNameOf(name)}
        </Text>
      </Stack>
      <Bell />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Gujarati and Devanagari vowel signs reach above and below a Latin line.
  greeting: { lineHeight: 40, marginVertical: -2 },
});
