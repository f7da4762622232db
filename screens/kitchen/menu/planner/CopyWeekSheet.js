import { useState } from 'react';
import { sumOf } from '#domain/booking/book';
import { addDays, mondayOf } from '#domain/calendar';
import { weekCopy } from '#domain/menuEditing/changes';
import { otherPlannedWeeks, relativeWeek, weekSpan } from '#domain/menuEditing/overview';
import { counted } from '#domain/wording';
import BowlPicture from '../../../../components/BowlPicture';
import Button from '../../../../components/Button';
import EmptyState from '../../../../components/EmptyState';
import Loaded from '../../../../components/Loaded';
import OptionList from '../../../../components/OptionList';
import Sheet from '../../../../components/Sheet';
import SwitchRow from '../../../../components/SwitchRow';
import { useToast } from '../../../../context/OverlayContext';
import { useCopyWeek, useMenuDaysFrom } from '../../../../hooks/useMenuEditor';

const WEEKS_BACK = 8;

const dishesInWords = (count) => counted(count, 'dish', 'dishes');

export default function CopyWeekSheet({ menu: current, to, onClose }) {
  const toast = useToast();
  const copying = useCopyWeek();
  const history = useMenuDaysFrom(addDays(mondayOf(current.today), -7 * WEEKS_BACK));
  const [picked, setPicked] = useState(null);
  const [replace, setReplace] = useState(false);

  const menu = { ...current, menuDays: history.data ?? [] };
  const weeks = otherPlannedWeeks(menu, to);
  const from = picked ?? weeks[0]?.monday;
  const countIf = (replacing) =>
    sumOf(weekCopy(menu, { from, to, replace: replacing }), ({ dishes }) => dishes.length);

  function finish({ message }) {
    onClose();
    toast({ tone: 'good', message });
  }

  function renderFooter() {
    const count = countIf(replace);
    const inTheWay = countIf(true) - countIf(false);
    return (
      <>
        {inTheWay > 0 && (
          <SwitchRow
            title={`Replace ${dishesInWords(inTheWay)}`}
            detail="Otherwise only the gaps are filled."
            value={replace}
            onChange={setReplace}
          />
        )}
        <Button
          needsConnection
          label={count ? `Copy ${dishesInWords(count)}` : 'Nothing to copy'}
          disabled={!count}
          busy={copying.pending}
          onPress={() => copying.run({ from, to, replace }, { onDone: finish })}
        />
      </>
    );
  }

  const optionOf = ({ monday, dishes }) => ({
    value: monday,
    leading: <BowlPicture type={dishes[0].type} photoUrl={dishes[0].photoUrl} size={48} />,
    title: weekSpan(monday),
    detail: `${relativeWeek(monday, menu.today)} · ${dishesInWords(dishes.length)}`,
  });

  return (
    <Sheet
      title="Copy a week"
      subtitle={`Onto ${weekSpan(to)}, day for day`}
      onClose={onClose}
      footer={from && renderFooter()}
    >
      <Loaded queries={[history]}>
        {() =>
          weeks.length ? (
            <OptionList
              label="Week to copy"
              options={weeks.map(optionOf)}
              value={from}
              onChange={setPicked}
            />
          ) : (
            <EmptyState
              icon="copy-outline"
              title="No other week to copy"
              message="Plan one week, and you can copy it onto any other."
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}
