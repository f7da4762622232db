import Svg, { Path } from 'react-native-svg';

const STROKES = {
  '#ea4335': 'M18.3 5.2A9.3 9.3 0 0 0 3.7 7.8',
  '#fbbc05': 'M3.7 7.8A9.3 9.3 0 0 0 3.7 16.2',
  '#34a853': 'M3.7 16.2A9.3 9.3 0 0 0 18.1 19',
  '#4285f4': 'M18.1 19A9.3 9.3 0 0 0 21.3 12H12',
};

export default function GoogleMark() {
  return (
    <Svg aria-hidden width={19} height={19} viewBox="0 0 24 24">
      {Object.entries(STROKES).map(([stroke, d]) => (
        <Path key={stroke} d={d} stroke={stroke} strokeWidth={4.4} fill="none" />
      ))}
    </Svg>
  );
}
