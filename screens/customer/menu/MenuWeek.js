import { StyleSheet } from 'react-native';
import { daysWorthBooking } from '#domain/menu/menuFilters';
import { counted } from '#domain/wording';
import Button from '../../../components/Button';
import Deferred from '../../../components/Deferred';
import EmptyState from '../../../components/EmptyState';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import AvoidRow from './AvoidRow';
import MenuComingSoon from './MenuComingSoon';
import MenuDay from './MenuDay';

const INITIAL_DAY_COUNT = 2;

/** A week's `days`, from `today` on, and then its past ones. Without `onNextWeek` it is the last week. */
export default function MenuWeek({ days, today, filters, onClearFilters, onNextWeek }) {
  const isPublished =
    days.some(({ dishes }) => dishes.length > 0) || days.every(({ closed }) => closed);
  if (!isPublished) return <MenuComingSoon days={days} />;

  const isFiltered = filters.length > 0;
  const upcomingDays = isFiltered
    ? daysWorthBooking(days, filters, today)
    : days.filter(({ date }) => date >= today);
  const pastDays = isFiltered ? [] : days.filter(({ date }) => date < today);
  const renderDay = (day) => <MenuDay key={day.date} day={day} today={today} filters={filters} />;

  if (!upcomingDays.length) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="No bowl matches"
        message="Nothing still to come in this week fits. Try the other week, or fewer filters."
        action={{ label: 'Clear filters', kind: 'soft', onPress: onClearFilters }}
      />
    );
  }
  return (
    <>
      {isFiltered && (
        <Row style={styles.matchCount}>
          <Text type="smallStrong" color="soft" aria-live="polite" grow>
            {counted(upcomingDays.length, 'day has', 'days have')} a bowl that matches
          </Text>
          <Button label="Clear" kind="quiet" compact onPress={onClearFilters} />
        </Row>
      )}
      {upcomingDays.slice(0, INITIAL_DAY_COUNT).map(renderDay)}
      <Deferred>
        {upcomingDays.slice(INITIAL_DAY_COUNT).map(renderDay)}
        <ListCard>
          {onNextWeek && (
            <ListRow
              icon="calendar-outline"
              tone="salad"
              title="See next week"
              detail="Plan your bowls ahead"
              onPress={onNextWeek}
            />
          )}
          <AvoidRow />
        </ListCard>
        {pastDays.length > 0 && (
          <Text type="title" role="heading" aria-level={2} style={styles.pastHeading}>
            Earlier this week
          </Text>
        )}
        {pastDays.map(renderDay)}
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  matchCount: { marginVertical: -8 },
  pastHeading: { marginTop: 14, marginBottom: -6 },
});
