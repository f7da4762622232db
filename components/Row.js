import { View } from 'react-native';

export default function Row({ gap = 10, align = 'center', justify, wrap, grow, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    gap,
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...props} />;
}
