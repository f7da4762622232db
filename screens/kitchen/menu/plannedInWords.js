import { daysInWords, plannedDatesOf } from '#domain/menuEditing/changes';

export function plannedInWords(menu, item) {
  const dates = plannedDatesOf(menu, item.id);
  return dates.length ? `On ${daysInWords(dates)}` : 'Not planned';
}
