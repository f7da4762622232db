import { useTheme } from '../context/ThemeContext';
import IconDisc from './IconDisc';
import Text from './Text';

const initialsOf = (name) =>
  name
    .split(' ', 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

export default function Avatar({ name, size = 44, tone = 'info' }) {
  const { ink } = useTheme().tones[tone];
  return (
    <IconDisc size={size} tone={tone}>
      <Text type={size > 48 ? 'title' : 'label'} color={ink} maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
    </IconDisc>
  );
}
