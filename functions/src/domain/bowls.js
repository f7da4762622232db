export const BOWL_TYPES = ['salad', 'fruit'];

export const BOWL_NAMES = {
  salad: { title: 'Salad', one: 'salad', many: 'salads' },
  fruit: { title: 'Fruit', one: 'fruit bowl', many: 'fruit bowls' },
};

export const ALLERGEN_NAMES = {
  gluten: { title: 'Gluten', detail: 'Wheat, barley and oats' },
  milk: { title: 'Milk', detail: 'Curd, paneer and cheese' },
  nuts: { title: 'Nuts', detail: 'Groundnut and tree nuts' },
  soy: { title: 'Soy', detail: 'Tofu and soy sauce' },
  sulphites: { title: 'Sulphites', detail: 'Some dried fruit and vinegars' },
  sesame: { title: 'Sesame', detail: 'Til and tahini' },
  mustard: { title: 'Mustard', detail: 'Rai and mustard dressings' },
};
export const ALLERGENS = Object.keys(ALLERGEN_NAMES);

/** The part of a menu item that a delivery carries with it. */
export function dishOf(item) {
  const { name, photoUrl, calories, proteinG, carbsG, fatG, fiberG, allergens, jain } = item;
  return { name, photoUrl, calories, proteinG, carbsG, fatG, fiberG, allergens, jain };
}

export const dishNameOf = (delivery) => delivery.dish?.name ?? "Chef's pick";
