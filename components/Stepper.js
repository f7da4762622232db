import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** `things` names what is counted, for a screen reader: "More bowls". */
export default function Stepper({ things, value, min, max, onChange }) {
  // iOS has no live regions, but VoiceOver reads a button's value after each press.
  const accessibilityValue = { text: String(value) };
  return (
    <Row gap={4}>
      <IconButton
        haptic
        icon="remove"
        label={`Fewer ${things}`}
        accessibilityValue={accessibilityValue}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text type="title" align="center" aria-live="polite" style={{ minWidth: 30 }}>
        {value}
      </Text>
      <IconButton
        haptic
        tinted
        icon="add"
        label={`More ${things}`}
        accessibilityValue={accessibilityValue}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
