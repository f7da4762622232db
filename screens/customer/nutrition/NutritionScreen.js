import { useState } from 'react';
import { addDays } from '#domain/calendar';
import { eatenInWeek, recentMondays } from '#domain/menu/nutrition';
import { dayAndMonth } from '#domain/wording';
import EmptyState from '../../../components/EmptyState';
import Loaded from '../../../components/Loaded';
import PeriodStepper from '../../../components/PeriodStepper';
import Screen from '../../../components/Screen';
import { useDeliveriesBetween } from '../../../hooks/useDeliveries';
import { useToday } from '../../../hooks/useNow';
import { getFontScale } from '../../../utils/fontScale';
import NutritionSkeleton from './NutritionSkeleton';
import WeekBowls from './WeekBowls';
import WeeksChart from './WeeksChart';

const WEEKS_A_PAGE = getFontScale() > 1.2 ? 3 : 6;

export default function NutritionScreen({ navigation }) {
  const [pagesBack, setPagesBack] = useState(0);
  const [measure, setMeasure] = useState('proteinG');
  const [chosenMonday, setChosenMonday] = useState(null);
  const mondays = recentMondays(addDays(useToday(), -7 * WEEKS_A_PAGE * pagesBack), WEEKS_A_PAGE);
  const [first, last] = [mondays[0], addDays(mondays.at(-1), 5)];
  const query = useDeliveriesBetween(first, last);

  const pager = (
    <PeriodStepper
      title={`${dayAndMonth(first)} – ${dayAndMonth(last)}`}
      back={{ label: 'Earlier weeks', onPress: () => setPagesBack(pagesBack + 1) }}
      forward={{
        label: 'Later weeks',
        disabled: pagesBack === 0,
        onPress: () => setPagesBack(pagesBack - 1),
      }}
    />
  );

  function report(deliveries) {
    const weeks = mondays.map((monday) => eatenInWeek(deliveries, monday));
    const latest = weeks.filter((week) => week.deliveries.length > 0).at(-1);
    if (!latest) {
      return (
        <EmptyState
          icon="stats-chart-outline"
          tone="salad"
          title="No bowls in these weeks"
          message="Every bowl we deliver adds its protein and calories to your chart."
          action={{
            label: 'See the menu',
            onPress: () => navigation.popTo('Tabs', { screen: 'Menu' }),
          }}
        />
      );
    }
    const week = weeks.find(({ monday }) => monday === chosenMonday) ?? latest;
    return (
      <>
        <WeeksChart
          weeks={weeks}
          week={week}
          onWeek={setChosenMonday}
          measure={measure}
          onMeasure={setMeasure}
        />
        <WeekBowls week={week} />
      </>
    );
  }

  return (
    <Screen title="Your nutrition" footer={pager}>
      <Loaded queries={[query]} skeleton={<NutritionSkeleton />}>
        {report}
      </Loaded>
    </Screen>
  );
}
