import ListCard from '../../../components/ListCard';
import Section from '../../../components/Section';
import MoreToCome from './MoreToCome';

function runsOf(records, titleOf) {
  const runs = [];
  for (const record of records) {
    const title = titleOf(record);
    if (runs.at(-1)?.title !== title) runs.push({ id: record.id, title, records: [] });
    runs.at(-1).records.push(record);
  }
  return runs;
}

/** List props that show a query's records as cards of `Line`s, one card under each title. */
export const groupedList = ({ data = [], hasMore, loadMore }, titleOf, Line) => ({
  data: runsOf(data, titleOf),
  renderItem: ({ item }) => (
    <Section title={item.title}>
      <ListCard>
        {item.records.map((record) => (
          <Line key={record.id} record={record} />
        ))}
      </ListCard>
    </Section>
  ),
  onEndReached: loadMore,
  ListFooterComponent: hasMore ? MoreToCome : null,
});
