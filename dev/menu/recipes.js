import { ALLERGENS } from '../../functions/src/domain/bowls.js';
import { readTable } from '../data/readTable.js';
import { FRUIT_BOWLS } from './fruitBowls.js';
import { SALADS } from './salads.js';

const PANTRY = new Map(readTable('ingredients.csv').map((row) => [row.name, row]));

const ofType = (type) => (recipe) => ({
  ...recipe,
  type,
  id: recipe.name.toLowerCase().replace(/\W+/g, '-'),
});

export const RECIPES = [...SALADS.map(ofType('salad')), ...FRUIT_BOWLS.map(ofType('fruit'))];

/** Where `npm run art` keeps a recipe's picture. `size` is 'thumb' or 'full'. */
export const pictureFileOf = ({ id }, size) =>
  new URL(`pictures/${id}-${size}.webp`, import.meta.url);

/** The menu item that a recipe makes, with every figure and flag worked out from its ingredients. */
export function menuItemOf({ type, name, season, base, finish }) {
  const parts = Object.entries({ ...base, ...finish })
    .map(([ingredient, grams]) => ({ ...PANTRY.get(ingredient), grams }))
    .sort((a, b) => b.grams - a.grams);
  const total = (column) => parts.reduce((sum, part) => sum + (part[column] * part.grams) / 100, 0);
  const tenths = (column) => Math.round(total(column) * 10) / 10;
  return {
    type,
    name,
    ingredients: parts.map((part) => part.name),
    servingG: parts.reduce((sum, part) => sum + part.grams, 0),
    calories: Math.round(total('kcal')),
    proteinG: tenths('protein_g'),
    carbsG: tenths('carbs_g'),
    fatG: tenths('fat_g'),
    fiberG: tenths('fibre_g'),
    allergens: ALLERGENS.filter((allergen) => parts.some((part) => part.allergen === allergen)),
    jain: parts.every((part) => part.jain === 'yes'),
    isVeg: true,
    seasonal: Boolean(season),
    fruitNames: type === 'fruit' ? parts.map((part) => part.fruit).filter(Boolean) : [],
  };
}
