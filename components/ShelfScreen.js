import Button from './Button';
import EmptyState from './EmptyState';
import Loaded from './Loaded';
import Screen from './Screen';

/** A page of `query`'s records, drawn by `children(records)`, with the button that `add`s one. */
export default function ShelfScreen({
  query,
  subtitle,
  skeleton,
  add,
  empty,
  children,
  ...heading
}) {
  const button = { icon: 'add', ...add };
  const hasRecords = query.data?.length > 0;
  return (
    <Screen
      subtitle={hasRecords && subtitle}
      footer={hasRecords && <Button {...button} />}
      {...heading}
    >
      <Loaded queries={[query]} skeleton={skeleton}>
        {(records) =>
          records.length ? children(records) : <EmptyState {...empty} action={button} />
        }
      </Loaded>
    </Screen>
  );
}
