import { MealDetailScreen } from './meal/MealDetailScreen';
import { PartPortionSheet } from './meal/PartPortionSheet';
import { SwapSheet } from './meal/SwapSheet';
import { MealLogScreen } from './MealLogScreen';
import { FoodAmountSheet } from './search/FoodAmountSheet';
import { FoodSearchScreen } from './search/FoodSearchScreen';
import { QuickEntryScreen } from './search/QuickEntryScreen';
import { FoodSetupScreen } from './setup/FoodSetupScreen';
import { ShoppingListScreen } from './ShoppingListScreen';

export const FOOD_ROUTES = [
  { name: 'FoodSetup', getComponent: () => FoodSetupScreen, presentation: 'modal' },
  { name: 'MealDetail', getComponent: () => MealDetailScreen },
  { name: 'MealSwap', getComponent: () => SwapSheet, presentation: 'sheet' },
  { name: 'PartPortion', getComponent: () => PartPortionSheet, presentation: 'sheet' },
  { name: 'MealLog', getComponent: () => MealLogScreen },
  { name: 'ShoppingList', getComponent: () => ShoppingListScreen },
  { name: 'FoodSearch', getComponent: () => FoodSearchScreen },
  { name: 'FoodAmount', getComponent: () => FoodAmountSheet, presentation: 'sheet' },
  { name: 'QuickEntry', getComponent: () => QuickEntryScreen },
];
