import { dateOf } from '#domain/calendar';
import { fullDate, rupees } from '#domain/wording';
import AmountRow from '../../../components/AmountRow';
import BowlPicture from '../../../components/BowlPicture';
import ListCard from '../../../components/ListCard';

/** The invoice's main figures as text, which a screen reader can't get from the drawn page. */
export default function InvoiceSummary({ invoice }) {
  const { item, issuedAt, totalPaise, gstPaise, mailed } = invoice;
  return (
    <ListCard>
      <AmountRow
        leading={<BowlPicture type={item.type} size={44} />}
        title={item.name}
        detail={`${fullDate(dateOf(issuedAt))}${mailed ? ' · E-mailed' : ''}`}
        amount={rupees(totalPaise)}
        caption={`incl. ${rupees(gstPaise)} GST`}
      />
    </ListCard>
  );
}
