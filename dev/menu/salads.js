// Grams in one bowl, by the names in dev/data/ingredients.csv. The finish goes over the base.
export const SALADS = [
  {
    name: 'Chana Crunch',
    base: { Chickpeas: 160, Cucumber: 60, Carrot: 40, Tomato: 50, 'Red cabbage': 40, Lettuce: 30 },
    finish: { Tahini: 12, 'Sesame seeds': 3, 'Lemon juice': 10 },
  },
  {
    name: 'Greek Garden',
    base: { Feta: 60, Cucumber: 80, Onion: 25, 'Yellow capsicum': 40, Tomato: 70, Lettuce: 35 },
    finish: { 'Black olives': 25, 'Olive oil': 8, 'Lemon juice': 7 },
  },
  {
    name: 'Tofu Tikka',
    base: { Tofu: 110, Tomato: 50, 'Sweet corn': 45, Cucumber: 50, Rajma: 65, Spinach: 30 },
    finish: { Curd: 35, Mint: 3, 'Olive oil': 2 },
  },
  {
    name: 'Fada Tabbouleh',
    base: { 'Broken wheat': 140, Tomato: 50, Chickpeas: 70, Cucumber: 60, Lettuce: 25 },
    finish: { Pomegranate: 20, 'Olive oil': 8, 'Lemon juice': 10, Mint: 4 },
  },
  {
    name: 'Moong & Beet',
    base: { 'Moong sprouts': 70, Beetroot: 60, Cucumber: 50, Carrot: 40, Moong: 100, Lettuce: 30 },
    finish: { Peanuts: 18, Pomegranate: 15, 'Lemon juice': 7 },
  },
  {
    name: 'Rajma Fiesta',
    base: { Rajma: 150, 'Sweet corn': 60, 'Red capsicum': 45, Avocado: 50, Lettuce: 30 },
    finish: { 'Pumpkin seeds': 8, 'Lemon juice': 10, Coriander: 4 },
  },
  {
    name: 'Quinoa Power',
    base: { Quinoa: 110, Broccoli: 55, 'Red capsicum': 40, Tofu: 80, 'Red cabbage': 35 },
    finish: { Spinach: 30, 'Pumpkin seeds': 10, Mustard: 12, Honey: 6 },
  },
  {
    name: 'Manek Chowk Chaat',
    base: { Chickpeas: 100, Tomato: 45, Potato: 70, Onion: 25, Cucumber: 50, Lettuce: 25 },
    finish: { Pomegranate: 20, Peanuts: 14, Tamarind: 12, Coriander: 4 },
  },
  {
    name: 'Til Tofu Slaw',
    base: { Tofu: 130, 'Red cabbage': 55, 'Yellow capsicum': 40, Cucumber: 55, Tomato: 40 },
    finish: { Lettuce: 30, Tahini: 14, 'Sesame seeds': 5, 'Lemon juice': 8 },
  },
  {
    name: 'Chola Kachumber',
    base: { 'Black-eyed peas': 160, Tomato: 60, Cucumber: 65, 'Sweet corn': 50, Lettuce: 25 },
    finish: { Coconut: 14, 'Lemon juice': 10, Coriander: 4 },
  },
  {
    name: 'Millet Sambharo',
    base: { Millet: 110, 'Red cabbage': 50, 'Green capsicum': 40, Carrot: 50, Moong: 70 },
    finish: { Spinach: 25, Peanuts: 16, Mustard: 8, Coriander: 4 },
  },
  {
    name: 'Shakkariya Feta',
    season: 'winter',
    base: { 'Sweet potato': 110, 'Green peas': 85, Feta: 35, Beetroot: 55, Cucumber: 45 },
    finish: { Spinach: 30, Walnuts: 12, 'Lemon juice': 8 },
  },
  {
    name: 'Tarbuch Feta',
    season: 'summer',
    base: { Watermelon: 130, Feta: 50, Cucumber: 70, Quinoa: 80, Lettuce: 30 },
    finish: { 'Black olives': 15, 'Pumpkin seeds': 8, Mint: 4 },
  },
  {
    name: 'Monsoon Makai',
    season: 'monsoon',
    base: { 'Sweet corn': 140, Tomato: 50, Moong: 90, Onion: 25, 'Green capsicum': 40 },
    finish: { Lettuce: 25, Peanuts: 14, 'Lemon juice': 10, Coriander: 4 },
  },
];
