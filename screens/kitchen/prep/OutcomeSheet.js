import { groupsOf } from '#domain/fulfilment/prep';
import { counted } from '#domain/wording';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import Sheet from '../../../components/Sheet';

const MOST_NAMED = 20;

/** The orders that a call left as they were, under each reason. */
export default function OutcomeSheet({ orders, outcome, summary, work }) {
  const already = outcome.already.map((deliveryId) => ({ deliveryId, message: 'Already done' }));
  const unmoved = [...outcome.stuck, ...already];
  const orderOf = ({ deliveryId }) => orders.find(({ id }) => id === deliveryId);
  const riderless = outcome.stuck.filter(({ reason }) => reason === 'no-rider');
  const assign = () => work.open({ kind: 'riders', orders: riderless.map(orderOf) });

  function renderOrder(entry) {
    const { id, firstName, address } = orderOf(entry);
    return (
      <ListRow
        key={id}
        leading={<Avatar name={firstName} size={36} />}
        title={firstName}
        detail={`${address.line1}, ${address.area}`}
      />
    );
  }

  return (
    <Sheet
      title={`${counted(unmoved.length, 'order')} didn't change`}
      onClose={work.close}
      footer={
        riderless.length ? (
          <Button label="Assign riders" onPress={assign} />
        ) : (
          <Button kind="soft" label="Done" onPress={work.close} />
        )
      }
    >
      {outcome.moved.length > 0 && <Notice tone="good" message={summary} />}
      {groupsOf(unmoved, ({ message }) => message).map((group) => (
        <Section
          key={group[0].message}
          title={group[0].message}
          aside={counted(group.length, 'order')}
        >
          <ListCard>
            {group.slice(0, MOST_NAMED).map(renderOrder)}
            {group.length > MOST_NAMED && (
              <ListRow title={`and ${group.length - MOST_NAMED} more`} />
            )}
          </ListCard>
        </Section>
      ))}
    </Sheet>
  );
}
