import { EXPORT_DAYS, EXPORTS_A_DAY } from '#domain/accounts/privacy';
import Button from '../../../components/Button';
import IconLine from '../../../components/IconLine';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SkeletonCards from '../../../components/SkeletonCards';
import { useNow } from '../../../hooks/useNow';
import { useLatestExport, useRequestExport } from '../../../hooks/usePrivacy';
import { useRole } from '../../../hooks/useProfile';
import { useRequestId } from '../../../hooks/useRequestId';
import ExportCard from './ExportCard';
import { exportStateOf } from './exportStates';
import { storedAbout } from './stored';

export default function MyDataScreen() {
  const latest = useLatestExport();
  const state = exportStateOf(latest.data, useNow());
  const stored = storedAbout(useRole());
  const ask = useRequestExport();
  const [requestId, renewRequestId] = useRequestId();

  const button = (
    <Button
      needsConnection
      kind={state === 'ready' ? 'outline' : 'action'}
      label={state === 'ready' ? 'Request a fresh copy' : 'Request my data'}
      busy={ask.pending}
      disabled={state === 'pending' || latest.data === undefined}
      onPress={() => ask.run({ requestId }, { onDone: () => renewRequestId() })}
    />
  );

  return (
    <Screen title="Download my data" footer={button}>
      <Loaded queries={[latest]} skeleton={<SkeletonCards heights={[150]} />}>
        {(request) => <ExportCard request={request} state={state} />}
      </Loaded>
      <Section title="What's in the file">
        <ListCard>
          {stored.map(({ icon, tone, what, holds }) => (
            <ListRow key={what} icon={icon} tone={tone} title={what} detail={holds} />
          ))}
        </ListCard>
      </Section>
      <IconLine
        icon="lock-closed-outline"
        color="link"
        text={`Only you can get it, and we remove it after ${EXPORT_DAYS} days. You can ask for ${EXPORTS_A_DAY} copies a day.`}
      />
    </Screen>
  );
}
