import { BOWL_NAMES } from '#domain/bowls';
import { isHighProtein } from '#domain/menu/menuFilters';
import { grams } from '#domain/menu/nutrition';
import { listed, shortDate } from '#domain/wording';
import Badge from '../../../components/Badge';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import VegMark from '../../../components/VegMark';

const DATES_NAMED = 3;

/** `dates` are the coming days on which the dish is served. */
export default function DishHeading({ item, dates }) {
  const facts = [
    `${BOWL_NAMES[item.type].title} bowl`,
    `${grams(item.servingG)} serving`,
    dates.length > 0 && `on ${listed(dates.slice(0, DATES_NAMED).map(shortDate))}`,
  ].filter(Boolean);
  const badges = [
    isHighProtein(item) && { label: 'High protein', icon: 'barbell-outline', tone: 'info' },
    item.jain && { label: 'Jain', icon: 'leaf-outline', tone: 'salad' },
    item.seasonal && { label: 'Seasonal', icon: 'sunny-outline', tone: 'fruit' },
  ].filter(Boolean);

  return (
    <Stack gap={2}>
      <Row align="flex-start">
        <Text type="display" role="heading" aria-level={1} grow>
          {item.name}
        </Text>
        {item.isVeg && <VegMark style={{ marginTop: 9 }} />}
      </Row>
      <Text type="small" color="soft">
        {facts.join(' · ')}
      </Text>
      {badges.length > 0 && (
        <Row gap={6} wrap style={{ marginTop: 8 }}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </Stack>
  );
}
