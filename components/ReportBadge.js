import Badge from './Badge';

export const REPORT_LOOKS = {
  open: { label: 'Waiting', tone: 'warning', icon: 'time-outline' },
  replied: { label: 'Answered', tone: 'info', icon: 'chatbubble-outline' },
  made_good: { label: 'Made good', tone: 'good', icon: 'gift-outline' },
};

export default function ReportBadge({ status, ...props }) {
  return <Badge {...REPORT_LOOKS[status]} {...props} />;
}
