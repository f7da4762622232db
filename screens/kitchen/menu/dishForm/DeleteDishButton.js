import { useState } from 'react';
import { plannedDatesOf } from '#domain/menuEditing/changes';
import Button from '../../../../components/Button';
import { useConfirm } from '../../../../context/OverlayContext';
import { useDeleteDish } from '../../../../hooks/useMenuEditor';
import ReplaceDishSheet from './ReplaceDishSheet';

export default function DeleteDishButton({ menu, item, onDeleted }) {
  const confirm = useConfirm();
  const deletion = useDeleteDish();
  const [datesToFill, setDatesToFill] = useState(null);

  function finish(answer) {
    setDatesToFill(null);
    onDeleted(answer);
  }

  const remove = (replacementId) =>
    deletion.run({ itemId: item.id, replacementId }, { onDone: finish });

  async function ask() {
    const dates = plannedDatesOf(menu, item.id);
    if (dates.length) return setDatesToFill(dates);
    const agreed = await confirm({
      danger: true,
      icon: 'trash',
      title: `Delete ${item.name}?`,
      message: "It isn't planned for any day. Past orders keep its name, photo and nutrition.",
      yes: 'Delete',
      no: 'Keep it',
    });
    if (agreed) remove();
  }

  return (
    <>
      <Button
        needsConnection
        kind="danger"
        icon="trash-outline"
        label="Delete dish"
        busy={deletion.pending}
        onPress={ask}
      />
      {datesToFill && (
        <ReplaceDishSheet
          menu={menu}
          item={item}
          dates={datesToFill}
          busy={deletion.pending}
          onChoose={remove}
          onClose={() => setDatesToFill(null)}
        />
      )}
    </>
  );
}
