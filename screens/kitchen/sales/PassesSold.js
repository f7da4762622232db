import { rupees } from '#domain/wording';
import AmountRow from '../../../components/AmountRow';
import BowlPicture from '../../../components/BowlPicture';
import ListCard from '../../../components/ListCard';
import Section from '../../../components/Section';

export default function PassesSold({ passes, sold }) {
  const shareOf = (paise) => Math.round((100 * paise) / Math.max(sold.totalPaise, 1));
  return (
    <Section title="By pass" aside="Before refunds">
      <ListCard>
        {passes.map(({ type, name, count, totalPaise }) => (
          <AmountRow
            key={`${type} ${name}`}
            leading={<BowlPicture type={type} size={42} />}
            title={name}
            detail={`${count} sold`}
            amount={rupees(totalPaise)}
            caption={`${shareOf(totalPaise)}%`}
            captionColor={type}
          />
        ))}
      </ListCard>
    </Section>
  );
}
