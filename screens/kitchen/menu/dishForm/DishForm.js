import { BOWL_TYPES } from '#domain/bowls';
import { isDate } from '#domain/calendar';
import { dishInput } from '#domain/menuEditing/inputs';
import EditorScreen from '../../../../components/EditorScreen';
import { useToast } from '../../../../context/OverlayContext';
import { useEditor } from '../../../../hooks/useEditor';
import { useSaveDish, useUploadPhoto } from '../../../../hooks/useMenuEditor';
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

export default function DishForm({ menu, item, start }) {
  const toast = useToast();
  const upload = useUploadPhoto();
  const form = useEditor({
    schema: dishInput,
    initial: valuesOf(item, start),
    action: useSaveDish(),
    isUploading: upload.pending,
    onProblem({ field, message }) {
      if (PICKED_FIELDS.includes(field)) toast({ tone: 'danger', message });
    },
  });

  return (
    <EditorScreen
      form={form}
      title={item ? 'Edit dish' : 'New dish'}
      subtitle={item ? 'Past orders stay as they were' : 'Every dish is vegetarian'}
      saveLabel="Save dish"
      saveDisabled={upload.pending}
    >
      <PhotoField form={form} upload={upload} />
      <RecipeFields form={form} />
      <NutritionFields form={form} />
      <DietFields form={form} />
      <DaysField form={form} menu={menu} item={item} />
      {item && (
        <DeleteDishButton
          menu={menu}
          item={item}
          onDeleted={({ message }) => form.finish(message)}
        />
      )}
    </EditorScreen>
  );
}
