import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { useThemeChoice } from '../../../hooks/useThemeChoice';
import { getFontScale } from '../../../utils/fontScale';
import ThemeSwatch from './ThemeSwatch';

const OPTIONS = {
  system: { label: 'System', schemes: ['light', 'dark'] },
  light: { label: 'Light', schemes: ['light'] },
  dark: { label: 'Dark', schemes: ['dark'] },
};

export default function ThemeChoice() {
  const { choice, choose } = useThemeChoice();
  return (
    <Section title="Theme">
      <Row role="radiogroup" aria-label="Theme" wrap>
        {Object.entries(OPTIONS).map(([option, { label, schemes }]) => (
          <Card
            key={option}
            haptic
            role="radio"
            aria-checked={option === choice}
            chosen={option === choice}
            gap={6}
            style={styles.option}
            onPress={() => choose(option)}
          >
            <ThemeSwatch schemes={schemes} />
            <Row gap={4} justify="center">
              {option === choice && <Icon name="checkmark-circle" size={16} color="action" />}
              <Text type="label">{label}</Text>
            </Row>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexBasis: 86 * getFontScale(), padding: 6, paddingBottom: 8 },
});
