import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { needsRider, shareOut } from '#domain/fulfilment/dispatch';
import { idsOf } from '#domain/fulfilment/prep';
import { counted, firstNameOf, listed } from '#domain/wording';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ListCard from '../../../components/ListCard';
import Loaded from '../../../components/Loaded';
import Sheet from '../../../components/Sheet';
import SkeletonCards from '../../../components/SkeletonCards';
import SwitchRow from '../../../components/SwitchRow';
import { useAssignRiders } from '../../../hooks/usePrep';
import { useRiders } from '../../../hooks/useStaff';
import RiderChoice from './RiderChoice';
import { whoseInWords } from './steps';

function labelFor(orders, names) {
  if (!names.length) return 'Choose a rider';
  const drops = counted(orders.length, 'drop');
  return names.length === 1 ? `Give ${drops} to ${names[0]}` : `Share out ${drops}`;
}

/** Orders picked `byHand` are all given anew. Of a whole list, those with a rider keep them. */
export default function RiderSheet({ orders: offered, byHand, day, work }) {
  const navigation = useNavigation();
  const riders = useRiders();
  const assign = useAssignRiders();
  const [chosenIds, setChosenIds] = useState([]);
  const [reassign, setReassign] = useState(byHand);

  const unassigned = offered.filter(needsRider);
  const taken = offered.length - unassigned.length;
  const isMixed = taken > 0 && unassigned.length > 0;
  const orders = isMixed && !reassign ? unassigned : offered;
  const chosen = (riders.data ?? []).filter(({ id }) => chosenIds.includes(id));
  const rounds = shareOut(orders, chosen.length)
    .map((own, i) => ({ rider: chosen[i], orders: own }))
    .filter((round) => round.orders.length);
  const names = rounds.map(({ rider }) => firstNameOf(rider.name));

  function toggle(id) {
    const others = offered.length === 1 ? [] : chosenIds.filter((one) => one !== id);
    setChosenIds(chosenIds.includes(id) ? others : [...others, id]);
  }

  function give() {
    const report = work.reportOn(orders, `given to ${listed(names)}`);
    assign.run(
      rounds.map((round) => ({ riderId: round.rider.id, deliveryIds: idsOf(round.orders) })),
      // A drop that its rider already had is just as wanted.
      {
        onDone: ({ moved, already, stuck }) =>
          report({ moved: [...moved, ...already], already: [], stuck }),
      },
    );
  }

  function addRider() {
    work.close();
    navigation.navigate('Staff');
  }

  const renderRiders = (all) =>
    all.length ? (
      <ListCard role="group" aria-label="Riders">
        {all.map((rider) => (
          <RiderChoice
            key={rider.id}
            rider={rider}
            day={day}
            chosen={chosenIds.includes(rider.id)}
            share={rounds.find((round) => round.rider === rider)?.orders.length ?? 0}
            onPress={() => toggle(rider.id)}
          />
        ))}
      </ListCard>
    ) : (
      <EmptyState
        icon="bicycle-outline"
        title="No riders yet"
        message="Add one by their mobile number."
        action={{ label: 'Add a rider', onPress: addRider }}
      />
    );

  return (
    <Sheet
      title="Assign riders"
      subtitle={`${whoseInWords(orders)}${orders.length > 1 ? '. Tick several riders to share by area.' : ''}`}
      onClose={work.close}
      footer={
        <Button
          needsConnection
          disabled={!rounds.length}
          busy={assign.pending}
          label={labelFor(orders, names)}
          onPress={give}
        />
      }
    >
      <Loaded queries={[riders]} skeleton={<SkeletonCards heights={[136]} />}>
        {renderRiders}
      </Loaded>
      {isMixed && (
        <ListCard>
          <SwitchRow
            title="Reassign too"
            detail={`${counted(taken, 'order has', 'orders have')} a rider already`}
            value={reassign}
            onChange={setReassign}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
