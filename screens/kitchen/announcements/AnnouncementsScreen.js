import { useState } from 'react';
import { ANNOUNCEMENTS_A_DAY } from '#domain/messaging/announcements';
import { dateOf } from '#domain/calendar';
import { relativeDate } from '#domain/wording';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { groupedList } from '../../../components/groupedList';
import ListScreen from '../../../components/ListScreen';
import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonList from '../../../components/SkeletonList';
import { useAnnouncements, useAudience } from '../../../hooks/useAnnouncements';
import { useToday } from '../../../hooks/useNow';
import AudienceCard from './AudienceCard';
import ComposeSheet from './ComposeSheet';
import SentLine from './SentLine';

export default function AnnouncementsScreen() {
  const sent = useAnnouncements();
  const audience = useAudience();
  const today = useToday();
  const [composing, setComposing] = useState(false);

  const readers = audience.data;
  const ready = readers !== undefined && sent.data !== undefined;
  const sentToday = sent.data?.filter(({ createdAt }) => dateOf(createdAt) === today) ?? [];
  const leftToday = ANNOUNCEMENTS_A_DAY - sentToday.length;
  const dayOf = ({ createdAt }) => relativeDate(dateOf(createdAt), today);

  return (
    <>
      <ListScreen
        title="Announcements"
        queries={[sent, audience]}
        skeleton={
          <>
            <SkeletonBanner height={99} />
            <SkeletonList rowCount={2} pictureSize={46} />
          </>
        }
        empty={
          <EmptyState
            icon="megaphone-outline"
            title="Nothing announced yet"
            message={
              readers
                ? 'Tell customers of a new bowl, a fruit in season or a coupon.'
                : 'You can write one once a customer turns on Offers.'
            }
          />
        }
        list={{
          ...groupedList(ready ? sent : {}, dayOf, SentLine),
          ListHeaderComponent: ready && <AudienceCard readers={readers} leftToday={leftToday} />,
        }}
        footer={
          <Button
            needsConnection
            label="Write an announcement"
            disabled={!ready || !readers || leftToday <= 0}
            onPress={() => setComposing(true)}
          />
        }
      />
      {composing && <ComposeSheet onClose={() => setComposing(false)} />}
    </>
  );
}
