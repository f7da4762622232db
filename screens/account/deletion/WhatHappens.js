import { KEEP_DAYS, keepUntil } from '#domain/accounts/privacy';
import { counted, deadline } from '#domain/wording';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useNow } from '../../../hooks/useNow';
import { useRole } from '../../../hooks/useProfile';

const AT_ONCE = {
  customer: 'Schedules and messages stop.',
  kitchen: "You lose the kitchen's screens.",
  rider: 'Your waiting drops go back to the kitchen.',
};

const atOnce = (role, { cancelled, tooLate, onTheWay }) =>
  [
    cancelled > 0 && `${counted(cancelled, 'delivery is', 'deliveries are')} cancelled.`,
    tooLate > 0 && `${counted(tooLate, 'is', 'are')} past the cutoff, and still paid for.`,
    onTheWay > 0 && 'What has left the kitchen still comes.',
    AT_ONCE[role],
    "You're signed out everywhere.",
  ]
    .filter(Boolean)
    .join(' ');

export default function WhatHappens({ preview }) {
  const role = useRole();
  const now = useNow();
  const erased =
    role === 'customer'
      ? 'We erase your profile, addresses, passes and messages. Orders stay without your name. Invoices and payments stay, for tax records.'
      : "We erase your profile, and take your name off the kitchen's records.";
  return (
    <Section title="What happens">
      <ListCard>
        <ListRow
          icon="hand-left"
          tone="warning"
          title="Straight away"
          detail={atOnce(role, preview)}
        />
        <ListRow
          icon="arrow-undo"
          tone="good"
          title={`${KEEP_DAYS} days to change your mind`}
          detail={`Sign in by ${deadline(keepUntil(now), now)} to keep your account.${preview.credits ? ' Passes still end on their last day.' : ''}`}
        />
        <ListRow icon="trash" tone="fruit" title="Then it's gone for good" detail={erased} />
      </ListCard>
    </Section>
  );
}
