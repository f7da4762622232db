// Grams in one bowl, by the names in dev/data/ingredients.csv. The finish goes over the base.
export const FRUIT_BOWLS = [
  {
    name: 'Anar Sunshine',
    base: { Pomegranate: 70, 'Green grapes': 60, Papaya: 65, Banana: 65, Pineapple: 70 },
    finish: { Mint: 2 },
  },
  {
    name: 'Apple Akhrot',
    base: { Apple: 110, 'Black grapes': 65, Banana: 60, Kiwi: 60 },
    finish: { Walnuts: 12, Raisins: 10 },
  },
  {
    name: 'Melon Cooler',
    base: { Watermelon: 130, Kiwi: 60, Muskmelon: 110, 'Black grapes': 55 },
    finish: { 'Pumpkin seeds': 8, Mint: 2 },
  },
  {
    name: 'Fruit Shrikhand',
    base: { 'Hung curd': 170, Pomegranate: 40, Banana: 45, 'Black grapes': 40, Kiwi: 40 },
    finish: { Pistachios: 8, Honey: 7 },
  },
  {
    name: 'Citrus Splash',
    base: { Orange: 130, Kiwi: 70, Pineapple: 80, Pomegranate: 55 },
    finish: { Mint: 2 },
  },
  {
    name: 'Chikoo Badam',
    base: { Chikoo: 90, Banana: 60, Pomegranate: 45, Apple: 70, 'Green grapes': 45 },
    finish: { Almonds: 12, Mint: 1 },
  },
  {
    name: 'Papaya Chia',
    base: { Papaya: 130, Kiwi: 70, Pineapple: 70, 'Black grapes': 60 },
    finish: { 'Chia seeds': 8, 'Lemon juice': 5 },
  },
  {
    name: 'Muesli Morning',
    base: { 'Hung curd': 140, Blueberries: 40, Banana: 45, Apple: 55, Oats: 25 },
    finish: { Almonds: 8, Raisins: 8, Mint: 1 },
  },
  {
    name: 'Law Garden Chaat',
    base: { Guava: 95, Banana: 55, Pomegranate: 45, Apple: 65, Papaya: 70 },
    finish: { 'Lemon juice': 8, Mint: 2 },
  },
  {
    name: 'Coconut Tropic',
    base: { Pineapple: 90, Watermelon: 70, Banana: 55, Papaya: 70, Kiwi: 50 },
    finish: { Coconut: 14, Mint: 1 },
  },
  {
    name: 'Winter Berry',
    season: 'winter',
    base: { Strawberry: 95, Banana: 60, Kiwi: 60, Papaya: 60, 'Black grapes': 65 },
    finish: { 'Chia seeds': 5, Mint: 2 },
  },
  {
    name: 'Uttarayan Til',
    season: 'winter',
    base: { Guava: 90, Orange: 90, 'Green grapes': 55, Strawberry: 70 },
    finish: { Peanuts: 10, 'Sesame seeds': 6, Mint: 1 },
  },
  {
    name: 'Kesar Keri',
    season: 'summer',
    base: { Mango: 180, Pomegranate: 45, Banana: 55, Kiwi: 50 },
    finish: { Pistachios: 8, Mint: 2 },
  },
  {
    name: 'Summer Stripes',
    season: 'summer',
    base: { Watermelon: 110, Mango: 90, 'Green grapes': 60, Muskmelon: 90 },
    finish: { 'Chia seeds': 5, Mint: 2 },
  },
  {
    name: 'Monsoon Orchard',
    season: 'monsoon',
    base: { Pear: 110, Plum: 85, Banana: 60, Pomegranate: 55 },
    finish: { Almonds: 8, Mint: 2 },
  },
  {
    name: 'Peach & Plum',
    season: 'monsoon',
    base: { Peach: 110, Blueberries: 45, Pear: 80, Plum: 90 },
    finish: { 'Sesame seeds': 4, Mint: 2 },
  },
];
