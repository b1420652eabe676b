export const FoodScreen = () => null;
export const UsualFoodsRow = () => null;
export const foodScreens = {};
