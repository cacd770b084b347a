const OVERLAY_OPTIONS = { animation: 'slide_from_bottom' };

export const routes = [
  {
    name: 'FoodSearch',
    getComponent: () => require('./screens/FoodSearchScreen').FoodSearchScreen,
  },
  {
    name: 'BarcodeScanner',
    options: OVERLAY_OPTIONS,
    getComponent: () => require('./screens/BarcodeScannerScreen').BarcodeScannerScreen,
  },
  {
    name: 'CustomFood',
    getComponent: () => require('./screens/CustomFoodScreen').CustomFoodScreen,
  },
  {
    name: 'PhotoCapture',
    options: OVERLAY_OPTIONS,
    getComponent: () => require('./screens/PhotoCaptureScreen').PhotoCaptureScreen,
  },
  {
    name: 'PhotoReview',
    getComponent: () => require('./screens/PhotoReviewScreen').PhotoReviewScreen,
  },
  {
    name: 'NutritionTargets',
    getComponent: () => require('./screens/NutritionTargetsScreen').NutritionTargetsScreen,
  },
];
