import { STATUS_NAMES } from '#domain/statuses';
import Badge from './Badge';

export const STATUS_LOOKS = {
  scheduled: { tone: 'good', icon: 'calendar-outline' },
  skipped: { tone: 'neutral', icon: 'play-skip-forward-outline' },
  preparing: { tone: 'warning', icon: 'restaurant-outline' },
  packed: { tone: 'warning', icon: 'cube-outline' },
  out_for_delivery: { tone: 'info', icon: 'bicycle-outline' },
  delivered: { tone: 'good', icon: 'checkmark-circle-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
};

export default function StatusBadge({ status, ...props }) {
  return <Badge label={STATUS_NAMES[status]} tone={STATUS_LOOKS[status].tone} {...props} />;
}
