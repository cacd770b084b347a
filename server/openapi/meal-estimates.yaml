paths:
  mealEstimate: {}
