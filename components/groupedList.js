import ListCard from './ListCard';
import MoreToCome from './MoreToCome';
import Stack from './Stack';
import Text from './Text';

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
export const groupedList = ({ data = [], hasMore, loadMore }, titleOf, Line, lineProps) => ({
  data: runsOf(data, titleOf),
  renderItem: ({ item }) => (
    <Stack gap={6}>
      <Text type="label" color="soft" role="heading" aria-level={3} style={{ marginLeft: 4 }}>
        {item.title}
      </Text>
      <ListCard>
        {item.records.map((record) => (
          <Line key={record.id} record={record} {...lineProps} />
        ))}
      </ListCard>
    </Stack>
  ),
  onEndReached: loadMore,
  ListFooterComponent: hasMore ? MoreToCome : null,
});
