import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { MENU_FILTERS } from '#domain/menu/menuFilters';
import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import { useProfile } from '../../../hooks/useProfile';
import { GUTTER } from '../../../utils/theme';

export default function FilterBar({ chosen, onChange }) {
  const navigation = useNavigation();
  const { avoid, jainOnly } = useProfile();
  const toggle = (key) =>
    onChange(chosen.includes(key) ? chosen.filter((each) => each !== key) : [...chosen, key]);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <IconButton
        icon="shield-checkmark-outline"
        label="What I avoid"
        color="link"
        count={avoid.length + Number(jainOnly)}
        onPress={() => navigation.navigate('Avoid')}
      />
      {Object.entries(MENU_FILTERS).map(([key, { label }]) => (
        <Chip key={key} label={label} chosen={chosen.includes(key)} onPress={() => toggle(key)} />
      ))}
    </ScrollView>
  );
}

// The padding keeps a chosen chip's glow from being clipped, and the margins give the room back.
const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -8 },
  chips: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 10, gap: 8 },
});
