/** @type {import('./index').Recipe[]} */
export const SNACKS = [
  {
    id: 16,
    name: 'Apple and {cottageCheese}',
    minutes: 3,
    lines: [
      { apple: [130, 260] },
      { cottageCheese: [120, 280], soyaYogurt: [120, 280] },
      { walnuts: [5, 25] },
    ],
    seasonings: ['cinnamon'],
    method: [
      'Core and slice the apple.',
      'Dust the {cottageCheese} with cinnamon and serve with the {walnuts}.',
    ],
  },
  {
    id: 17,
    name: 'Hummus and crunchy veg',
    minutes: 5,
    lines: [
      { hummus: [50, 140] },
      { edamame: [70, 190] },
      { carrot: [70, 120] },
      { cucumber: [60, 100] },
      { redPepper: [40, 80] },
    ],
    seasonings: ['smoked paprika'],
    method: [
      'Boil the edamame for 3 minutes, then cool under the tap.',
      'Cut the carrot and pepper into sticks, and slice the cucumber.',
      'Dust the hummus with paprika and serve with the edamame on the side.',
    ],
  },
  {
    id: 18,
    name: 'Strawberry {yogurt} pot',
    minutes: 3,
    lines: [
      { yogurt: [140, 300] },
      { strawberries: [105, 180] },
      { pistachios: [10, 35] },
      { chiaSeeds: [5, 15] },
    ],
    seasonings: ['mint'],
    method: [
      'Stir the chia seeds into the {yogurt}.',
      'Top with the halved strawberries, {pistachios} and a few mint leaves.',
    ],
  },
  {
    id: 19,
    name: { egg: 'Egg and tomato {crispbread}', cannelliniBeans: 'Bean and tomato {crispbread}' },
    minutes: 10,
    lines: [
      { egg: [50, 140], cannelliniBeans: [60, 170] },
      { crispbread: [20, 50] },
      { softCheese: [25, 60] },
      { cherryTomatoes: [75, 120] },
      { rocket: [10, 20] },
    ],
    seasonings: ['chives'],
    method: [
      {
        egg: 'Boil each egg for 8 minutes, then cool, peel and slice.',
        cannelliniBeans: 'Crush the beans lightly with a fork and season them.',
      },
      'Spread the {crispbread} with the {softCheese}.',
      'Pile everything on top and finish with snipped chives.',
    ],
  },
  {
    id: 20,
    name: {
      tuna: 'Tuna lettuce cups',
      cookedChicken: 'Chicken lettuce cups',
      chickpeas: 'Chickpea lettuce cups',
    },
    minutes: 5,
    lines: [
      { tuna: [85, 220], cookedChicken: [50, 130], chickpeas: [60, 150] },
      { sweetcorn: [55, 140] },
      { avocado: [55, 140] },
      { yogurt: [20, 50] },
      { lettuce: [30, 60] },
    ],
    seasonings: ['lime'],
    method: [
      'Mix the {tuna} with the sweetcorn, {yogurt} and a squeeze of lime.',
      'Spoon into the lettuce leaves and top with the diced avocado.',
    ],
  },
];
