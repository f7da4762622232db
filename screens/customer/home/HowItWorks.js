import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';

export default function HowItWorks() {
  return (
    <Section title="How Katori works">
      <ListCard>
        <ListRow
          icon="ticket-outline"
          tone="salad"
          title="Pay once"
          detail="A pass holds one credit for each bowl"
        />
        <ListRow
          icon="calendar-outline"
          title="Pick your days"
          detail="Monday to Saturday, at a time that suits"
        />
        <ListRow
          icon="play-skip-forward-outline"
          tone="fruit"
          title="Skip when plans change"
          detail="Before the cutoff, you keep the credit"
        />
      </ListCard>
    </Section>
  );
}
