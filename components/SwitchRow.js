import { StyleSheet, Switch } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import ListRow from './ListRow';

export default function SwitchRow({ value, onChange, disabled, ...row }) {
  const { colors } = useTheme();
  return (
    <ListRow {...row}>
      <Switch
        // React Native's Switch ignores `aria-label`.
        accessibilityLabel={row.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={12}
        trackColor={{ false: colors.hint, true: colors.salad }}
        thumbColor="#ffffff"
        activeThumbColor="#ffffff"
        style={styles.switch}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // On iOS the default is 'flex-start', which puts the switch at the top of its row.
  switch: { alignSelf: 'center' },
});
