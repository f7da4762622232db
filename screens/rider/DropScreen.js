import { useState } from 'react';
import { neighboursOf } from '#domain/fulfilment/drops';
import { timeRange } from '#domain/wording';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useDrops } from '../../hooks/useDrops';
import BuildingCard from './BuildingCard';
import DropActions from './DropActions';
import DropDetails from './DropDetails';
import DropSkeleton from './DropSkeleton';
import EndDropSheet from './EndDropSheet';
import SharingStatus from './SharingStatus';

export default function DropScreen({ navigation, route }) {
  const drops = useDrops();
  const [ending, setEnding] = useState(null);
  // A drop leaves the list as it ends, often before the answer comes, so the sheet keeps its own copy.
  const drop = drops.data?.find(({ id }) => id === route.params.deliveryId) ?? ending?.drop;
  const neighbours = drop ? neighboursOf(drop, drops.data) : [];
  const backToList = () => navigation.popTo('Tabs', { screen: 'Drops' });

  return (
    <Screen
      title={drop?.firstName ?? 'Drop'}
      subtitle={drop && `${drop.slot.label} · ${timeRange(drop.slot)}`}
      pinned={<SharingStatus />}
      footer={drop && <DropActions drop={drop} onEnd={(to) => setEnding({ drop, to })} />}
    >
      <Loaded queries={[drops]} skeleton={<DropSkeleton />}>
        {() =>
          drop ? (
            <DropDetails drop={drop} />
          ) : (
            <EmptyState
              icon="swap-horizontal"
              title="No longer on your list"
              message="This drop has ended, or the kitchen cancelled it or gave it to another rider."
              action={{ label: 'Back to my drops', onPress: backToList }}
            />
          )
        }
      </Loaded>
      {neighbours.length > 0 && (
        <Section title="Also in this building">
          <BuildingCard
            drops={neighbours}
            onOpen={(params) => navigation.replace('Drop', params)}
          />
        </Section>
      )}
      {ending && <EndDropSheet {...ending} onEnded={backToList} onClose={() => setEnding(null)} />}
    </Screen>
  );
}
