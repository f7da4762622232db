import Svg, { Path } from 'react-native-svg';
import { MARK } from '#domain/mark';

/** Katori's mark. It is decoration: put the name beside it in words. */
export default function Logo({ size = 48 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {MARK.map((shape) => (
        <Path key={shape.d} {...shape} />
      ))}
    </Svg>
  );
}
