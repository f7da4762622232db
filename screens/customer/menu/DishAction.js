import { useNavigation } from '@react-navigation/native';
import { bookingMarks, dateToBook, hasUsablePass } from '#domain/menu/menu';
import { isUnfinished } from '#domain/statuses';
import { shortDate } from '#domain/wording';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { useBookWithPlaces } from '../../../hooks/useBook';
import { useOnline } from '../../../hooks/useOnline';

/** The way to get a dish of `type` that is served on `dates`, on the `wanted` one if possible. */
export default function DishAction({ type, dates, wanted }) {
  const navigation = useNavigation();
  const online = useOnline();
  const { data, isError, refetch } = useBookWithPlaces();

  function offer({ book, world }) {
    const date = dateToBook(dates, world, wanted);
    const bookedOn = (day) =>
      bookingMarks(book.deliveries.filter((one) => one.date === day && one.type === type))[0]
        ?.label;
    const shutNote = (day) =>
      bookedOn(day)
        ? `You have ${bookedOn(day)} on ${shortDate(day)}.`
        : `${shortDate(day)} can no longer be booked.`;
    const order = book.deliveries.find(
      (delivery) => delivery.type === type && delivery.date === dates[0] && isUnfinished(delivery),
    );

    if (!date && order) {
      return {
        note: shutNote(order.date),
        label: 'Track your order',
        kind: 'soft',
        onPress: () => navigation.navigate('Order', { deliveryId: order.id }),
      };
    }
    if (!date) {
      return {
        note: dates.length ? shutNote(dates[0]) : "It isn't on the menu for the coming days.",
        label: 'See other dishes',
        kind: 'soft',
        onPress: () => navigation.popTo('Tabs', { screen: 'Menu' }),
      };
    }
    if (!hasUsablePass(book, { type, date }, world.now)) {
      return {
        note: `You need a ${type} credit to get it on ${shortDate(date)}.`,
        label: `Buy a ${type} pass`,
        onPress: () => navigation.navigate('BuyPass', { type }),
      };
    }
    const missed = wanted !== date && dates.includes(wanted);
    return {
      note: bookedOn(date)
        ? `You already have ${bookedOn(date)} that day.`
        : missed && shutNote(wanted),
      label: `Add on ${shortDate(date)} · 1 credit`,
      needsConnection: true,
      onPress: () => navigation.navigate('AddExtra', { type, date }),
    };
  }

  const waiting = isError
    ? { note: "Your passes didn't load.", label: 'Try again', kind: 'soft', onPress: refetch }
    : { label: 'Add this bowl', busy: online, needsConnection: true };
  const { note, ...button } = data ? offer(data) : waiting;

  return (
    <>
      {note && (
        <Text type="small" color="soft" align="center">
          {note}
        </Text>
      )}
      <Button {...button} />
    </>
  );
}
