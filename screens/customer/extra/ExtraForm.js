import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { addExtraDelivery } from '#domain/booking/deliveryChanges';
import { placeProblem } from '#domain/booking/places';
import { counted, shortDate } from '#domain/wording';
import AddressRow from '../../../components/AddressRow';
import BowlsRow from '../../../components/BowlsRow';
import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import PassChoice from '../../../components/PassChoice';
import PreviewWarnings from '../../../components/PreviewWarnings';
import RiderNoteRow from '../../../components/RiderNoteRow';
import Screen from '../../../components/Screen';
import SlotChips from '../../../components/SlotChips';
import { useAddExtra } from '../../../hooks/useDeliveries';
import { useDeliveryPreview } from '../../../hooks/useDeliveryPreview';
import { useReportToast } from '../../../hooks/useReportToast';
import { useRequestId } from '../../../hooks/useRequestId';
import AlsoComing from './AlsoComing';
import DayStrip from './DayStrip';
import DishOfDay from './DishOfDay';
import { useExtraDraft } from './useExtraDraft';

const MENDED_BY_A_PASS = ['no-pass', 'no-credits', 'pass-ends'];

export default function ExtraForm({ title, asked, known }) {
  const navigation = useNavigation();
  const add = useAddExtra();
  // The new extra reaches the book before its answer comes, and would warn against itself.
  const [knownWhenSent, setKnownWhenSent] = useState(known);
  const { book, world } = add.pending ? knownWhenSent : known;
  const { extra, bind } = useExtraDraft(book, world, asked);
  const outcome = useDeliveryPreview(addExtraDelivery, { book, world }, extra);
  const [requestId] = useRequestId();
  const showReport = useReportToast();
  const { type, date } = extra;
  const { refusal, report, whenShort } = outcome;

  function onDone(answer) {
    showReport(answer);
    if (navigation.isFocused()) navigation.goBack();
  }

  function submit() {
    setKnownWhenSent(known);
    add.run({ ...extra, whenShort, requestId }, { onDone });
  }

  function nextStep() {
    if (!extra.addressId) {
      return { label: 'Add an address', onPress: () => navigation.navigate('AddressForm') };
    }
    if (MENDED_BY_A_PASS.includes(refusal?.reason)) {
      const onPress = () => navigation.navigate('BuyPass', { type });
      return { label: `Buy a ${type} pass`, onPress };
    }
    return {
      label: `Add on ${shortDate(date)} · ${counted((report ?? extra).qty, 'credit')}`,
      needsConnection: true,
      disabled: !report,
      busy: add.pending,
      onPress: submit,
    };
  }

  return (
    <Screen title={title} footer={<Button {...nextStep()} />}>
      <PassChoice book={book} previewed={outcome.book} now={world.now} {...bind('type')} />
      <DayStrip world={world} {...bind('date')} />
      <DishOfDay type={type} date={date} />
      <AlsoComing book={book} world={world} type={type} date={date} />
      <SlotChips
        slots={world.slots}
        problemWith={(slot) => placeProblem(world, date, slot)}
        {...bind('slotId')}
      />
      <ListCard>
        <BowlsRow {...bind('qty')} />
      </ListCard>
      {extra.addressId && <PreviewWarnings outcome={outcome} />}
      <ListCard>
        <AddressRow addresses={world.addresses} {...bind('addressId')} />
        <RiderNoteRow {...bind('riderNote')} />
      </ListCard>
    </Screen>
  );
}
