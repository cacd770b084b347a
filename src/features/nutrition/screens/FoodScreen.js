export const FoodScreen = () => null;
