import { View } from 'react-native';
import { containsInWords } from '#domain/menu/clashes';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { themedStyles } from '../../../context/ThemeContext';
import { RADIUS } from '../../../utils/theme';

export default function Ingredients({ item: { ingredients, allergens } }) {
  const styles = useStyles();
  return (
    <Section title="What's inside">
      <Row role="list" gap={6} wrap>
        {ingredients.map((name) => (
          <View key={name} role="listitem" style={styles.pill}>
            <Text type="small">{name}</Text>
          </View>
        ))}
      </Row>
      {allergens.length > 0 ? (
        <Notice tone="warning" message={containsInWords(allergens)} />
      ) : (
        <Notice tone="good" message="No listed allergens in this recipe" />
      )}
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
