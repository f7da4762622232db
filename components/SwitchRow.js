import { Switch } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import ListRow from './ListRow';

export default function SwitchRow({ value, onChange, disabled, ...row }) {
  const { colors } = useTheme();
  return (
    <ListRow {...row}>
      <Switch
        aria-label={row.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={12}
        trackColor={{ false: colors.hint, true: colors.salad }}
        thumbColor="#ffffff"
        activeThumbColor="#ffffff"
      />
    </ListRow>
  );
}
