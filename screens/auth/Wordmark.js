import Badge from '../../components/Badge';
import Logo from '../../components/Logo';
import Row from '../../components/Row';
import Text from '../../components/Text';

export default function Wordmark() {
  return (
    <Row gap={8} wrap>
      <Logo size={44} />
      <Text
        type="display"
        role="heading"
        aria-level={1}
        maxFontSizeMultiplier={1}
        style={{ flexGrow: 1 }}
      >
        Katori
      </Text>
      <Badge raised icon="location" label="Ahmedabad" />
    </Row>
  );
}
