import { isLeftTo, needsRider } from '#domain/fulfilment/dispatch';
import { groupsOf } from '#domain/fulfilment/prep';
import { COUNTED, isUnfinished, STATUS_NAMES } from '#domain/statuses';

const BY_STATUS = [
  { value: 'all', label: 'All', fits: () => true },
  { value: 'unfinished', label: 'To do', fits: isUnfinished },
  { value: 'no_rider', label: 'No rider', fits: needsRider },
  ...COUNTED.map((value) => ({
    value,
    label: STATUS_NAMES[value],
    fits: ({ status }) => status === value,
  })),
];

const byRider = (orders) =>
  groupsOf(orders, ({ riderId }) => riderId)
    .filter(([{ riderId }]) => riderId)
    .map(([{ riderId, riderName }]) => ({
      value: `rider_${riderId}`,
      label: `With ${riderName}`,
      fits: isLeftTo(riderId),
    }))
    .sort((a, b) => a.label.localeCompare(b.label));

/** The ways to narrow a day's `orders`. The first shows them all. */
export const filtersOf = (orders) => [...BY_STATUS, ...byRider(orders)];
