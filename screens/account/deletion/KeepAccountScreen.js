import { dateOf } from '#domain/calendar';
import { canKeep, KEEP_DAYS, keepUntil } from '#domain/accounts/privacy';
import { deadline, firstNameOf, shortDate } from '#domain/wording';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import IconLine from '../../../components/IconLine';
import Screen from '../../../components/Screen';
import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonRow from '../../../components/SkeletonRow';
import Text from '../../../components/Text';
import { useToast } from '../../../context/OverlayContext';
import { useNow } from '../../../hooks/useNow';
import { useDeletionPreview, useKeepAccount } from '../../../hooks/usePrivacy';
import { useProfile } from '../../../hooks/useProfile';
import { useSignOut } from '../../../hooks/useSession';
import BowlsHero from '../../auth/BowlsHero';
import Wordmark from '../../auth/Wordmark';
import PassesAtStake from './PassesAtStake';

/** All that someone sees who signs in after asking to be deleted. */
export default function KeepAccountScreen() {
  const profile = useProfile();
  const { name, deletionRequestedAt: askedAt } = profile;
  const now = useNow();
  const { data: preview, isLoading } = useDeletionPreview();
  const keep = useKeepAccount();
  const signOut = useSignOut();
  const toast = useToast();

  if (!canKeep(profile, now)) {
    return (
      <Screen header={<Wordmark />}>
        <EmptyState
          icon="hourglass-outline"
          title="This account is being erased"
          message={`The ${KEEP_DAYS} days to keep it are over. From tomorrow you can sign in and start afresh.`}
          action={{ label: 'Sign out', onPress: signOut.run }}
        />
      </Screen>
    );
  }

  const handlers = {
    onDone: () =>
      toast({ message: `Welcome back, ${firstNameOf(name)}. Your account is staying.` }),
    onProblem: ({ reason }) => void (reason === 'signed-out' && signOut.run()),
  };
  const buttons = (
    <>
      <Button
        needsConnection
        label="Keep my account"
        busy={keep.pending}
        onPress={() => keep.run(null, handlers)}
      />
      <Button compact kind="quiet" label="No, sign me out" onPress={signOut.run} />
    </>
  );

  return (
    <Screen header={<Wordmark />} footer={buttons}>
      <Text type="display" role="heading" aria-level={2} maxFontSizeMultiplier={1.4}>
        Keep your account?
      </Text>
      <Text color="soft">
        On {shortDate(dateOf(askedAt))} you asked us to delete it. You can change your mind until{' '}
        <Text type="strong">{deadline(keepUntil(askedAt), now)}</Text>.
      </Text>
      {isLoading && (
        <SkeletonBanner>
          <SkeletonRow />
        </SkeletonBanner>
      )}
      {!isLoading && !preview?.credits && <BowlsHero />}
      {preview?.credits > 0 && (
        <>
          <PassesAtStake preview={preview} fate="still here for you" />
          <IconLine
            icon="calendar-outline"
            color="link"
            text="Nothing is booked now. Once you're back, save a schedule and the bowls start again."
          />
        </>
      )}
    </Screen>
  );
}
