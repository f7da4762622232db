import { isPacked, roundsOf } from '#domain/drops';
import { counted } from '#domain/wording';
import EmptyState from '../../components/EmptyState';
import { useDropTally } from '../../hooks/useDrops';
import DayProgress from './DayProgress';
import Round from './Round';

const NOTHING_YET = {
  icon: 'bicycle',
  title: 'No drops yet',
  message: 'They appear here as soon as the kitchen gives them to you.',
};

const allDone = ({ delivered, failed }) => ({
  icon: 'checkmark-done',
  tone: 'good',
  title: 'All done',
  message: `${counted(delivered, 'drop')} delivered today${failed ? `, ${failed} failed` : ''}.\nRide back safely.`,
});

export default function DropList({ drops }) {
  const tally = useDropTally(drops);
  if (!drops.length) {
    return <EmptyState {...(tally?.delivered || tally?.failed ? allDone(tally) : NOTHING_YET)} />;
  }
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
