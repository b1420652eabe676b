import { ROUTES } from '@/shared/routes';
import { FoodEditorScreen } from './screens/FoodEditorScreen';
import { FoodPickerScreen } from './screens/FoodPickerScreen';
import { SavedFoodsScreen } from './screens/SavedFoodsScreen';

export { UsualFoodsRow } from './components/UsualFoodsRow';
export { FoodScreen } from './screens/FoodScreen';

export const foodScreens = {
  [ROUTES.foodPicker]: FoodPickerScreen,
  [ROUTES.savedFoods]: SavedFoodsScreen,
  [ROUTES.foodEditor]: FoodEditorScreen,
};
