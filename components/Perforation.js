import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

const HOLE_SIZE = 6;

/** The tear line of a ticket's stub, along its parent's `edge`: 'left' or 'right'. */
export default function Perforation({ edge }) {
  const x = edge === 'left' ? 0 : HOLE_SIZE;
  return (
    <Svg aria-hidden width={HOLE_SIZE} height="100%" style={styles[edge]}>
      <Line
        x1={x}
        x2={x}
        y1={HOLE_SIZE}
        y2="100%"
        stroke={useTheme().colors.card}
        strokeWidth={HOLE_SIZE}
        strokeLinecap="round"
        strokeDasharray={[0.1, 2 * HOLE_SIZE]}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  left: { position: 'absolute', top: 0, left: 0 },
  right: { position: 'absolute', top: 0, right: 0 },
});
