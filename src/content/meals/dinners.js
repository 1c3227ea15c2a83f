/** @type {import('./index').Recipe[]} */
export const DINNERS = [
  {
    id: 8,
    name: '{salmon} and greens',
    minutes: 30,
    lines: [
      { salmon: [110, 280], chicken: [150, 330], tofu: [140, 300] },
      { newPotatoes: [180, 450] },
      { broccoli: [120, 200] },
      { peas: [60, 160] },
      { oliveOil: [5, 20] },
    ],
    seasonings: ['lemon', 'dill'],
    method: [
      'Heat the oven to 200 °C (400 °F). Boil the potatoes for 15 to 20 minutes.',
      {
        salmon:
          'Brush the salmon with half the oil and bake for 12 to 15 minutes, until it flakes.',
        chicken:
          'Brush the chicken with half the oil and bake for 22 to 25 minutes, until no pink remains.',
        tofu: 'Slice the tofu, brush with half the oil and bake for 20 minutes, until golden.',
      },
      'Add the broccoli and peas to the potatoes for the last 4 minutes.',
      'Drain, toss with the rest of the oil and some dill, and serve with lemon.',
    ],
  },
  {
    id: 9,
    name: 'Ginger {chicken} stir-fry',
    minutes: 30,
    lines: [
      { chicken: [120, 280], tofu: [110, 260] },
      { brownRice: [45, 135] },
      { broccoli: [90, 180] },
      { redPepper: [80, 160] },
      { mangetout: [60, 120] },
      { cashews: [10, 25] },
      { soySauce: [10, 20] },
      { oliveOil: [5, 15] },
    ],
    seasonings: ['garlic', 'fresh ginger', 'lime'],
    method: [
      'Boil the rice for 25 minutes. Meanwhile, slice the vegetables.',
      {
        chicken:
          'Slice the chicken and stir-fry it in the oil for 6 minutes, until no pink remains.',
        tofu: 'Cube the tofu and stir-fry it in the oil for 6 minutes, until golden.',
      },
      'Add the vegetables with grated garlic and ginger, and stir-fry for 4 minutes.',
      'Stir in the {soySauce} and {cashews}. Serve with the rice and a wedge of lime.',
    ],
  },
  {
    id: 10,
    name: { beefMince: 'Beef and bean chilli', greenLentils: 'Lentil and bean chilli' },
    minutes: 35,
    lines: [
      { beefMince: [90, 230], greenLentils: [100, 240] },
      { kidneyBeans: [80, 180] },
      { choppedTomatoes: [160, 300] },
      { redPepper: [60, 100] },
      { redOnion: [40, 80] },
      { brownRice: [40, 120] },
      { yogurt: [30, 80] },
      { oliveOil: [5, 15] },
    ],
    seasonings: ['ground cumin', 'smoked paprika', 'chilli flakes', 'lime'],
    method: [
      'Boil the rice for 25 minutes. Meanwhile, chop the onion and pepper and soften them in the oil.',
      {
        beefMince: 'Add the mince and brown it all over.',
        greenLentils: 'Rinse the lentils and stir them in.',
      },
      'Add the tomatoes, beans, a teaspoon each of cumin and paprika, and chilli to taste. Simmer for 20 minutes.',
      'Serve with the rice, {yogurt} and a wedge of lime.',
    ],
  },
  {
    id: 11,
    name: 'Garlic {prawns} spaghetti',
    minutes: 20,
    lines: [
      { prawns: [140, 320], chicken: [100, 230], cannelliniBeans: [100, 220] },
      { spaghetti: [65, 175] },
      { courgette: [100, 180] },
      { cherryTomatoes: [100, 150] },
      { peas: [50, 120] },
      { oliveOil: [10, 30] },
    ],
    seasonings: ['garlic', 'chilli flakes', 'lemon', 'parsley'],
    method: [
      'Boil the {spaghetti} until just tender, adding the peas for the last 3 minutes.',
      'Slice the courgette and fry it in the oil with two garlic cloves and a pinch of chilli.',
      {
        prawns:
          'Add the prawns and halved tomatoes. Cook for 4 minutes, until the prawns are pink.',
        chicken:
          'Add the sliced chicken and halved tomatoes. Cook for 8 minutes, until no pink remains.',
        cannelliniBeans: 'Add the beans and halved tomatoes, and cook for 4 minutes.',
      },
      'Toss it all together with lemon juice, parsley and a splash of the cooking water.',
    ],
  },
  {
    id: 12,
    name: 'Lentil and spinach dal',
    minutes: 30,
    lines: [
      { redLentils: [65, 165] },
      { spinach: [70, 120] },
      { choppedTomatoes: [100, 200] },
      { redOnion: [40, 80] },
      { brownRice: [30, 90] },
      { yogurt: [90, 200] },
      { oliveOil: [5, 10] },
    ],
    seasonings: ['garlic', 'fresh ginger', 'ground cumin', 'turmeric'],
    method: [
      'Boil the rice for 25 minutes.',
      'Meanwhile, soften the chopped onion in the oil with garlic, ginger and a teaspoon each of cumin and turmeric.',
      'Add the lentils, three times their volume of water and the tomatoes. Simmer for 20 minutes.',
      'Stir in the spinach to wilt. Serve with the rice and {yogurt}.',
    ],
  },
  {
    id: 13,
    name: '{cod}, wedges and minty peas',
    minutes: 40,
    lines: [
      { cod: [140, 290], chicken: [110, 250], tofu: [110, 240] },
      { sweetPotato: [220, 520] },
      { peas: [100, 220] },
      { yogurt: [50, 160] },
      { oliveOil: [10, 30] },
    ],
    seasonings: ['smoked paprika', 'mint', 'lemon'],
    method: [
      'Heat the oven to 200 °C (400 °F). Cut the sweet potato into wedges, toss with paprika and most of the oil, and roast for 35 minutes.',
      {
        cod: 'Brush the cod with the remaining oil and add it for the last 12 minutes, until it flakes.',
        chicken:
          'Brush the chicken with the remaining oil and add it for the last 25 minutes, until no pink remains.',
        tofu: 'Slice the tofu, brush with the remaining oil and add it for the last 20 minutes.',
      },
      'Boil the peas for 3 minutes and toss them with chopped mint.',
      'Stir a squeeze of lemon into the {yogurt} for dipping.',
    ],
  },
  {
    id: 14,
    name: { turkeyMince: 'Turkey meatballs', kidneyBeans: 'Bean patties in tomato sauce' },
    minutes: 30,
    lines: [
      { turkeyMince: [120, 300], kidneyBeans: [140, 320] },
      { oats: [10, 30] },
      { choppedTomatoes: [200, 350] },
      { bulgur: [55, 135] },
      { greenBeans: [90, 160] },
      { oliveOil: [5, 15] },
    ],
    seasonings: ['garlic', 'dried oregano', 'parsley'],
    method: [
      {
        turkeyMince:
          'Mix the mince with the {oats} and a teaspoon of oregano, and roll into small balls.',
        kidneyBeans:
          'Mash the kidney beans with the {oats} and a teaspoon of oregano, and shape into small patties.',
      },
      'Brown them in the oil for 6 minutes, turning gently.',
      {
        turkeyMince:
          'Add the tomatoes and a crushed garlic clove. Simmer for 15 minutes, until no pink remains.',
        kidneyBeans:
          'Lift them out, simmer the tomatoes with a crushed garlic clove for 10 minutes, then put them back.',
      },
      'Boil the {bulgur} for 15 minutes, adding the green beans for the last 5. Serve with parsley.',
    ],
  },
  {
    id: 15,
    name: 'Greek {chickenThigh} traybake',
    minutes: 45,
    lines: [
      { chickenThigh: [130, 300], tofu: [110, 260] },
      { chickpeas: [100, 260] },
      { redPepper: [80, 160] },
      { courgette: [100, 180] },
      { redOnion: [50, 100] },
      { feta: [20, 75], olives: [20, 60] },
      { oliveOil: [10, 25] },
    ],
    seasonings: ['dried oregano', 'garlic', 'lemon'],
    method: [
      'Heat the oven to 200 °C (400 °F). Cut the vegetables into chunks.',
      'Toss them in a roasting tin with the {chickenThigh}, chickpeas, oil, garlic and oregano.',
      {
        chickenThigh: 'Roast for 35 minutes, turning once, until no pink remains in the chicken.',
        tofu: 'Roast for 30 minutes, turning once, until golden at the edges.',
      },
      'Finish with the {feta} and a squeeze of lemon.',
    ],
  },
];
