import IconDisc from './IconDisc';
import Text from './Text';

const initialsOf = (name) =>
  name
    .split(' ', 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

export default function Avatar({ name, size = 44 }) {
  return (
    <IconDisc size={size}>
      <Text type={size > 48 ? 'title' : 'label'} color="link" maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
    </IconDisc>
  );
}
