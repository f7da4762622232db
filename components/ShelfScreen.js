import Button from './Button';
import EmptyState from './EmptyState';
import Loaded from './Loaded';
import Screen from './Screen';
import SkeletonCards from './SkeletonCards';

/** A page of `query`'s records, drawn by `children(records)`, with the button that `add`s one. */
export default function ShelfScreen({ query, cardHeight, add, empty, children, ...heading }) {
  const button = { icon: 'add', ...add };
  return (
    <Screen footer={query.data?.length > 0 && <Button {...button} />} {...heading}>
      <Loaded queries={[query]} skeleton={<SkeletonCards heights={Array(3).fill(cardHeight)} />}>
        {(records) =>
          records.length ? children(records) : <EmptyState {...empty} action={button} />
        }
      </Loaded>
    </Screen>
  );
}
