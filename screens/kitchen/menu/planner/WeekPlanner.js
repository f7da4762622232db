import { useState } from 'react';
import { weekOf } from '#domain/calendar';
import { planOf } from '#domain/menuEditing/overview';
import { counted } from '#domain/wording';
import Notice from '../../../../components/Notice';
import { useBowlsAhead } from '../../../../hooks/usePrep';
import CopyWeekSheet from './CopyWeekSheet';
import PlanDishSheet from './PlanDishSheet';
import PlannerDay from './PlannerDay';
import WeekCard from './WeekCard';

export default function WeekPlanner({ menu, monday, onWeek }) {
  const dates = weekOf(monday).filter((date) => date >= menu.today);
  const bookings = useBowlsAhead(dates[0]);
  const plan = planOf(menu, dates, bookings.data ?? []);
  const [choosing, setChoosing] = useState(null);
  const [copying, setCopying] = useState(false);

  return (
    <>
      <WeekCard monday={monday} plan={plan} onWeek={onWeek} onCopy={() => setCopying(true)} />
      {plan.waiting > 0 && (
        <Notice
          tone="warning"
          title={`${counted(plan.waiting, 'booked bowl has', 'booked bowls have')} no dish`}
          message="Customers see “Chef's pick” for now."
        />
      )}
      {bookings.isError && (
        <Notice message="We couldn't count the bookings, and will try again in a minute." />
      )}
      {plan.days.map((day) => (
        <PlannerDay key={day.date} day={day} onChoose={setChoosing} />
      ))}
      {choosing && <PlanDishSheet menu={menu} bowl={choosing} onClose={() => setChoosing(null)} />}
      {copying && <CopyWeekSheet menu={menu} to={monday} onClose={() => setCopying(false)} />}
    </>
  );
}
