// How long a pass product can be used.
import { addDays } from '../calendar.js';
import { counted } from '../wording.js';

export const getLastValidDate = ({ validityDays }, purchaseDate) =>
  addDays(purchaseDate, validityDays);

/** The slowest weekly rate that uses every meal in time, as a sentence. Null if it lasts a week or less. */
export function describePace({ meals, validityDays }) {
  const bowlsPerWeek = Math.ceil((meals * 7) / validityDays);
  if (meals <= bowlsPerWeek) return null;
  const weekCount = Math.round(meals / bowlsPerWeek);
  return `Lasts about ${counted(weekCount, 'week')} at ${counted(bowlsPerWeek, 'bowl')} a week`;
}
