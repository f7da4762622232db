import { isPacked, roundsOf } from '#domain/fulfilment/drops';
import { useDropTally } from '../../hooks/useDrops';
import DayAtRest from './DayAtRest';
import DayProgress from './DayProgress';
import Round from './Round';

export default function DropList({ drops }) {
  const tally = useDropTally(drops);
  if (!drops.length) return <DayAtRest tally={tally} />;
  const rounds = roundsOf(drops);
  const leaving = rounds.find(({ orders }) => orders.some(isPacked));
  return (
    <>
      <DayProgress drops={drops} next={rounds[0].buildings[0].orders[0]} tally={tally} />
      {rounds.map((round) => (
        <Round key={round.id} round={round} leavesNext={round === leaving} />
      ))}
    </>
  );
}
