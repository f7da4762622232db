import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { View } from 'react-native';
import { avoidedInWords } from '#domain/menu/clashes';
import { daysWorthBooking } from '#domain/menu/menuFilters';
import { counted, shortDate } from '#domain/wording';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useToday } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';
import MenuDay from './MenuDay';

/** A week's `days`. `onTodayAt(y)` says, once, how far down the page today begins. */
export default function MenuWeek({ days, filters, onClearFilters, onTodayAt }) {
  const navigation = useNavigation();
  const today = useToday();
  const profile = useProfile();
  const opened = useRef(false);
  const filtering = filters.length > 0;
  const listed = filtering ? daysWorthBooking(days, filters, today) : days;

  function openOnToday({ nativeEvent }) {
    if (!opened.current && !filtering) onTodayAt(nativeEvent.layout.y);
    opened.current = true;
  }

  if (days.every(({ dishes }) => !dishes.length) && !days.every(({ closed }) => closed)) {
    return (
      <>
        {days.map(
          ({ date, closed }) =>
            closed && (
              <Notice
                key={date}
                icon="moon"
                message={`Closed on ${shortDate(date)}: ${closed.reason}`}
              />
            ),
        )}
        <EmptyState
          icon="restaurant-outline"
          tone="salad"
          title="Menu coming soon"
          message="You can book already. Your bowls will follow the menu once it's out."
          action={{
            label: 'Open schedule',
            kind: 'soft',
            onPress: () => navigation.navigate('Schedule'),
          }}
        />
      </>
    );
  }
  if (!listed.length) {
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
      {filtering && (
        <Row style={{ marginVertical: -8 }}>
          <Text type="smallStrong" color="soft" aria-live="polite" grow>
            {counted(listed.length, 'day has', 'days have')} a bowl that matches
          </Text>
          <Button label="Clear" kind="quiet" compact onPress={onClearFilters} />
        </Row>
      )}
      {listed.map((day) => (
        <View key={day.date} onLayout={day.date === today ? openOnToday : undefined}>
          <MenuDay day={day} filters={filters} />
        </View>
      ))}
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          title="What I avoid"
          detail={avoidedInWords(profile) ?? "Tell us, and we'll flag any dish that has it"}
          onPress={() => navigation.navigate('Avoid')}
        />
      </ListCard>
    </>
  );
}
