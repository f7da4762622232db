export const BOWL_TYPES = ['salad', 'fruit'];

export const BOWL_NAMES = {
  salad: { title: 'Salad', one: 'salad', many: 'salads' },
  fruit: { title: 'Fruit', one: 'fruit bowl', many: 'fruit bowls' },
};

export const ALLERGEN_NAMES = {
  gluten: 'gluten',
  milk: 'milk',
  nuts: 'groundnut and tree nuts',
  soy: 'soy',
  sulphites: 'sulphites',
  sesame: 'sesame',
  mustard: 'mustard',
};
export const ALLERGENS = Object.keys(ALLERGEN_NAMES);

/** The part of a menu item that a delivery carries with it. */
export function dishOf(item) {
  const { name, photoUrl, calories, proteinG, carbsG, fatG, fiberG, allergens, jain } = item;
  return { name, photoUrl, calories, proteinG, carbsG, fatG, fiberG, allergens, jain };
}

export const dishNameOf = (delivery) => delivery.dish?.name ?? "Chef's pick";
