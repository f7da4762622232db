import { useOnline } from '../hooks/useOnline';
import { problemOf } from '../utils/problem';
import EmptyState from './EmptyState';
import SkeletonCards from './SkeletonCards';
import Stack from './Stack';

const FAILED = { icon: 'alert-circle-outline', tone: 'danger', title: "That didn't load" };
const NOT_THERE = { icon: 'search-outline', title: 'Nothing here' };

/** Calls `children` with the data of each of `queries`. Until then: loading, offline or the error. */
export default function Loaded({ queries, skeleton = <SkeletonCards />, children }) {
  const online = useOnline();
  const waiting = queries.filter(({ data }) => data === undefined);
  if (!waiting.length) return children(...queries.map(({ data }) => data));

  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="This needs a connection"
        message="It will load by itself as soon as you're back online."
      />
    );
  }
  const failed = waiting.filter(({ isError }) => isError);
  if (failed.length) {
    const { message, reason, canRetry } = problemOf(failed[0].error);
    const onPress = () => failed.forEach((query) => query.refetch());
    return (
      <EmptyState
        {...(reason === 'not-found' ? NOT_THERE : FAILED)}
        message={message}
        action={{ label: 'Try again', onPress, ...(!canRetry && { kind: 'soft' }) }}
      />
    );
  }
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {skeleton}
    </Stack>
  );
}
