import { INITIAL_REVISION } from '#domain/catalog/revisions';
import { fruitFactInput } from '#domain/menuEditing/inputs';
import Button from '../../../../components/Button';
import FormField from '../../../../components/FormField';
import FormSheet from '../../../../components/FormSheet';
import { useConfirm, useToast } from '../../../../context/OverlayContext';
import { useDeleteFruitFact, useSaveFruitFact } from '../../../../hooks/useMenuEditor';
import { useRequestId } from '../../../../hooks/useRequestId';
import { useServerForm } from '../../../../hooks/useServerForm';

/** Edits `fact`, or adds it when it has no id. */
export default function FactSheet({ fact, onClose }) {
  const toast = useToast();
  const confirm = useConfirm();
  const deletion = useDeleteFruitFact();
  const [requestId] = useRequestId();
  const form = useServerForm({
    schema: fruitFactInput,
    defaultValues: {
      name: '',
      season: '',
      fact: '',
      revision: INITIAL_REVISION,
      ...fact,
      requestId,
    },
    action: useSaveFruitFact(),
    onDone: finish,
  });

  function finish({ message }) {
    onClose();
    toast({ tone: 'good', message });
  }

  async function remove() {
    const agreed = await confirm({
      danger: true,
      icon: 'trash',
      title: `Delete the fact about ${fact.name}?`,
      message: 'Customers will no longer see it.',
      yes: 'Delete',
      no: 'Keep it',
    });
    if (agreed) deletion.run({ factId: fact.id }, { onDone: finish });
  }

  return (
    <FormSheet
      form={form}
      title={fact.id ? 'Edit fruit fact' : 'New fruit fact'}
      submit={{ label: 'Save fact' }}
      onClose={onClose}
    >
      <FormField form={form} name="name" next="season" label="Fruit" placeholder="Mango" />
      <FormField
        optional
        form={form}
        name="season"
        next="fact"
        label="In season"
        placeholder="April to June"
      />
      <FormField multiline form={form} name="fact" label="Fact" placeholder="A sentence or two" />
      {fact.id && (
        <Button
          compact
          needsConnection
          kind="danger"
          icon="trash-outline"
          label="Delete fact"
          busy={deletion.pending}
          onPress={remove}
        />
      )}
    </FormSheet>
  );
}
