import { useMemo, useState } from 'react';
import { scheduleOf } from '#domain/booking/book';
import { settingsOf } from '#domain/booking/inputs';
import { preview } from '#domain/booking/preview';
import { saveSchedule } from '#domain/booking/scheduleChanges';
import {
  getEarliestStartDate,
  suggestedSchedule,
  usableAddressId,
} from '#domain/booking/suggestions';
import { BOWL_TYPES } from '#domain/bowls';
import { laterOf } from '#domain/calendar';

const versionOf = (schedule) => schedule && JSON.stringify([schedule.active, settingsOf(schedule)]);

// Edits belong to the saved version that they were made on, so they end when their save arrives.
function useEdits(book) {
  const [edits, setEdits] = useState({});
  const versionNow = (type) => versionOf(scheduleOf(book, type));
  const ended = BOWL_TYPES.find((type) => edits[type] && edits[type].version !== versionNow(type));
  if (ended) setEdits({ ...edits, [ended]: null });
  return [
    edits,
    (type, changes) => setEdits({ ...edits, [type]: { version: versionNow(type), changes } }),
  ];
}

function draftOf(book, world, type, edits) {
  const changes = edits[type]?.changes;
  const suggested = suggestedSchedule(book, world, type);
  const chosen = { ...suggested, ...changes };
  const settings = settingsOf({ ...chosen, addressId: usableAddressId(world, chosen.addressId) });
  const edited = JSON.stringify(settings) !== JSON.stringify(suggested);
  if (scheduleOf(book, type)?.active) return { changes, settings, edited };

  const startDate = laterOf(settings.startDate, getEarliestStartDate(world, settings.slotId));
  return { changes, settings: { ...settings, startDate }, edited };
}

/** The settings on screen for `type`, and the `outcome` of saving them. Each type keeps its edits. */
export function useScheduleDraft(book, world, type) {
  const [edits, setChanges] = useEdits(book);
  const draft = useMemo(() => draftOf(book, world, type, edits), [book, world, type, edits]);
  const { changes, settings, edited } = draft;
  const outcome = useMemo(
    () => preview(saveSchedule, book, world, settings),
    [book, world, settings],
  );

  return {
    settings,
    outcome,
    isSaved: Boolean(scheduleOf(book, type)?.active) && !edited,
    editedType: BOWL_TYPES.find((each) => draftOf(book, world, each, edits).edited),
    edit: (more) => setChanges(type, { slotId: settings.slotId, ...changes, ...more }),
  };
}
