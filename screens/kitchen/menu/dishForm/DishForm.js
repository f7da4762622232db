import { useState } from 'react';
import { BOWL_TYPES } from '#domain/bowls';
import { isDate } from '#domain/calendar';
import { dishInput } from '#domain/menuEditing/inputs';
import Button from '../../../../components/Button';
import Screen from '../../../../components/Screen';
import { useToast } from '../../../../context/OverlayContext';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard';
import { useSaveDish, useUploadPhoto } from '../../../../hooks/useMenuEditor';
import { useRequestId } from '../../../../hooks/useRequestId';
import { useServerForm } from '../../../../hooks/useServerForm';
import DaysField from './DaysField';
import DeleteDishButton from './DeleteDishButton';
import DietFields from './DietFields';
import NutritionFields, { FIGURES } from './NutritionFields';
import PhotoField from './PhotoField';
import RecipeFields from './RecipeFields';

// These have no text box to scroll to, so their refusals show as a toast as well.
const PICKED_FIELDS = ['photoUrl', 'type', 'addDates'];

const valuesOf = (item, { type, date }) => ({
  type: BOWL_TYPES.includes(type) ? type : 'salad',
  name: '',
  photoUrl: null,
  allergens: [],
  jain: false,
  seasonal: false,
  ...item,
  ...Object.fromEntries(FIGURES.map(({ name }) => [name, String(item?.[name] ?? '')])),
  ingredients: item?.ingredients.join(', ') ?? '',
  fruitNames: item?.fruitNames.join(', ') ?? '',
  addDates: [date].filter(isDate),
  dropDates: [],
});

export default function DishForm({ menu, item, start, onLeave }) {
  const toast = useToast();
  const upload = useUploadPhoto();
  const [requestId] = useRequestId();
  const [defaultValues] = useState({ ...valuesOf(item, start), requestId });
  const form = useServerForm({
    schema: dishInput,
    defaultValues,
    action: useSaveDish(),
    onDone: finish,
    onProblem({ field, message }) {
      if (PICKED_FIELDS.includes(field)) toast({ tone: 'danger', message });
    },
  });
  const markSaved = useLeaveGuard(form.formState.isDirty || upload.pending);

  function finish({ message }) {
    markSaved();
    toast({ tone: 'good', message });
    onLeave();
  }

  return (
    <Screen
      title={item ? 'Edit dish' : 'New dish'}
      subtitle={item ? 'Past orders stay as they were.' : 'Every dish is vegetarian.'}
      footer={
        <Button
          needsConnection
          label="Save dish"
          disabled={upload.pending}
          busy={form.pending}
          onPress={form.submit}
        />
      }
    >
      <PhotoField form={form} upload={upload} />
      <RecipeFields form={form} />
      <NutritionFields form={form} />
      <DietFields form={form} />
      <DaysField form={form} menu={menu} item={item} />
      {item && <DeleteDishButton menu={menu} item={item} onDeleted={finish} />}
    </Screen>
  );
}
