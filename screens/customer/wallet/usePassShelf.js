import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isLive, livePasses } from '#domain/booking/book';
import { BOWL_TYPES } from '#domain/bowls';
import { dateOf } from '#domain/calendar';
import Button from '../../../components/Button';
import { groupedList } from '../../../components/groupedList';
import Notice from '../../../components/Notice';
import PassCard from '../../../components/PassCard';
import Stack from '../../../components/Stack';
import { useCurrentDeliveries } from '../../../hooks/useDeliveries';
import { useNow } from '../../../hooks/useNow';
import { useAllPasses, useCurrentPasses } from '../../../hooks/usePasses';
import EndedPassLine from './EndedPassLine';
import PassCardSkeleton from './PassCardSkeleton';

const yearOf = ({ expiresAt }) => dateOf(expiresAt).slice(0, 4);

/** The passes in use as cards, in the order they are drawn on, over a fold of those that ended. */
export function usePassShelf() {
  const navigation = useNavigation();
  const now = useNow();
  const current = useCurrentPasses();
  const all = useAllPasses();
  const deliveries = useCurrentDeliveries();
  const [unfolded, setUnfolded] = useState(false);

  const passes = (deliveries.data && current.data) ?? [];
  const live = BOWL_TYPES.flatMap((type) => livePasses({ passes }, type, now));
  // Home keeps the live passes saved, so offline they need not wait for the ended ones.
  const queries = live.length ? [] : [current, deliveries, all];
  const isKnown = all.data && queries.every(({ data }) => data);
  const ended = isKnown ? all.data.filter((pass) => !isLive(pass, now)) : [];
  const showsEnded = ended.length > 0 && (unfolded || !live.length);

  const cards = (
    <Stack style={{ marginBottom: 8 }}>
      {live.map((pass) => (
        <PassCard
          key={pass.id}
          pass={pass}
          deliveries={deliveries.data}
          onPress={() => navigation.navigate('Pass', { passId: pass.id })}
        />
      ))}
      {!live.length && (
        <Notice title="Your passes have ended" message="Buy another to start your bowls again." />
      )}
      {live.length > 0 && ended.length > 0 && (
        <Button
          compact
          kind="quiet"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label="Ended passes"
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Stack>
  );

  const hasAny = live.length + ended.length > 0;
  return {
    queries,
    skeleton: BOWL_TYPES.map((type) => <PassCardSkeleton key={type} />),
    list: {
      ...groupedList(showsEnded ? { ...all, data: ended } : {}, yearOf, EndedPassLine),
      ListHeaderComponent: hasAny ? cards : null,
    },
    empty: !hasAny && {
      icon: 'ticket-outline',
      title: 'No pass yet',
      message: 'Buy one, and every credit on it will be accounted for here.',
    },
  };
}
