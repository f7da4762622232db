import { useState } from 'react';
import ChipGroup from '../../../components/ChipGroup';
import EmptyState from '../../../components/EmptyState';
import ListScreen from '../../../components/ListScreen';
import MoreToCome from '../../../components/MoreToCome';
import { useAnsweredReports, useOpenReports } from '../../../hooks/useReports';
import AnswerSheet from './AnswerSheet';
import ReportCard from './ReportCard';
import ReportSkeleton from './ReportSkeleton';

const EMPTY = {
  open: {
    icon: 'happy-outline',
    tone: 'good',
    title: 'Nobody is waiting',
    message: 'When a customer reports a problem with a delivery, it will appear here.',
  },
  answered: {
    icon: 'chatbubbles-outline',
    title: 'No answers yet',
    message: 'Reports move here once you have replied or made them good.',
  },
};

export default function ReportsScreen() {
  const [shown, setShown] = useState('open');
  const [answering, setAnswering] = useState(null);
  const lists = { open: useOpenReports(), answered: useAnsweredReports() };
  const { data, hasMore, loadMore } = lists[shown];
  const waiting = lists.open.data?.length;
  const options = [
    { value: 'open', label: waiting ? `Waiting · ${waiting}` : 'Waiting' },
    { value: 'answered', label: 'Answered' },
  ];

  return (
    <>
      <ListScreen
        title="Problem reports"
        pinned={<ChipGroup fill label="Show" options={options} value={shown} onChange={setShown} />}
        queries={[lists[shown]]}
        skeleton={<ReportSkeleton />}
        empty={<EmptyState {...EMPTY[shown]} />}
        list={{
          data,
          renderItem: ({ item }) => <ReportCard report={item} onAnswer={setAnswering} />,
          onEndReached: loadMore,
          ListFooterComponent: hasMore ? MoreToCome : null,
        }}
      />
      {answering && <AnswerSheet {...answering} onClose={() => setAnswering(null)} />}
    </>
  );
}
