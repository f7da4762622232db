import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { livePasses, scheduleOf } from '#domain/booking/book';
import { likelyType } from '#domain/booking/suggestions';
import { BOWL_NAMES, BOWL_TYPES } from '#domain/bowls';
import Button from '../../../components/Button';
import Deferred from '../../../components/Deferred';
import EmptyState from '../../../components/EmptyState';
import PassChoice from '../../../components/PassChoice';
import Screen from '../../../components/Screen';
import Stack from '../../../components/Stack';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useReportToast } from '../../../hooks/useReportToast';
import { useSaveSchedule } from '../../../hooks/useSchedules';
import BreakActions from './BreakActions';
import BreakNotice from './BreakNotice';
import LapseWarning from './LapseWarning';
import PlanCard from './PlanCard';
import ScheduleFields from './ScheduleFields';
import UpcomingList from './UpcomingList';
import { useScheduleDraft } from './useScheduleDraft';

export default function ScheduleEditor({ title, book, world }) {
  const navigation = useNavigation();
  const asked = useRoute().params?.type;
  const [firstType] = useState(() => likelyType(book, world.now));
  const type = BOWL_TYPES.includes(asked) ? asked : firstType;
  const schedule = scheduleOf(book, type);
  const { settings, outcome, isSaved, editedType, edit } = useScheduleDraft(book, world, type);
  const save = useSaveSchedule();
  const showReport = useReportToast();
  const animated = !useReducedMotion();
  const scroller = useRef(null);
  const formHeight = useRef(0);
  useLeaveGuard(Boolean(editedType));

  const buyPass = {
    label: `Buy a ${type} pass`,
    onPress: () => navigation.navigate('BuyPass', { type }),
  };
  const needsPass = !schedule?.active && !livePasses(book, type, world.now).length;

  function show(next) {
    navigation.setParams({ type: next });
    scroller.current?.scrollTo({ y: 0, animated });
  }

  function scrollToPlan() {
    scroller.current?.scrollTo({ y: formHeight.current + 8, animated });
  }

  function submit() {
    save.run(settings, {
      onDone(report) {
        showReport({ ...report, message: `Schedule saved: ${report.message}` });
        scrollToPlan();
      },
    });
  }

  function renderFooter() {
    if (needsPass) return null;
    if (!settings.addressId) {
      return <Button label="Add an address" onPress={() => navigation.navigate('AddressForm')} />;
    }
    if (isSaved && !save.pending) {
      if (editedType) {
        return (
          <Button label={`Finish your ${editedType} schedule`} onPress={() => show(editedType)} />
        );
      }
      return save.input && <Button label="Done" onPress={() => navigation.goBack()} />;
    }
    const canSave = settings.days.length > 0 && !outcome.refusal;
    return (
      <>
        {canSave && (
          <LapseWarning
            book={outcome.book}
            world={outcome.world}
            type={type}
            onReview={scrollToPlan}
          />
        )}
        <Button
          needsConnection
          label="Save schedule"
          busy={save.pending}
          disabled={!canSave}
          onPress={submit}
        />
      </>
    );
  }

  return (
    <Screen title={title} scrollRef={scroller} footer={renderFooter()}>
      <Stack onLayout={({ nativeEvent }) => (formHeight.current = nativeEvent.layout.height)}>
        <PassChoice
          book={book}
          previewed={isSaved ? book : outcome.book}
          now={world.now}
          value={type}
          onChange={show}
        />
        {schedule && !needsPass && <BreakNotice schedule={schedule} />}
        {!needsPass && (
          <ScheduleFields book={book} world={world} settings={settings} onEdit={edit} />
        )}
      </Stack>
      {needsPass ? (
        <EmptyState
          icon="ticket-outline"
          tone={type}
          title="Start with a pass"
          message={`Then pick your days, and ${BOWL_NAMES[type].many} come without you ordering.`}
          action={buyPass}
        />
      ) : (
        <PlanCard {...{ book, world, settings, outcome, isSaved, buyPass }} onFix={edit} />
      )}
      {schedule?.active && <BreakActions book={book} world={world} schedule={schedule} />}
      <Deferred>
        <UpcomingList deliveries={book.deliveries} type={type} />
      </Deferred>
    </Screen>
  );
}
