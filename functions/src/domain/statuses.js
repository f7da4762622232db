export const STATUS_NAMES = {
  scheduled: 'Scheduled',
  skipped: 'Skipped',
  preparing: 'Preparing',
  packed: 'Packed',
  out_for_delivery: 'Out for delivery',
  delivered: 'Delivered',
  failed: 'Not delivered',
  cancelled: 'Cancelled',
};

export const IN_KITCHEN = ['scheduled', 'preparing', 'packed'];
export const UNFINISHED = [...IN_KITCHEN, 'out_for_delivery'];
/** The statuses whose bowls the kitchen makes: all but skipped and cancelled. */
export const COUNTED = [...UNFINISHED, 'delivered', 'failed'];

export const isUnfinished = (delivery) => UNFINISHED.includes(delivery.status);

/** Only an open delivery can be changed by its customer. */
export const isOpen = (delivery, now) =>
  (delivery.status === 'scheduled' || delivery.status === 'skipped') && now < delivery.cutoffAt;
