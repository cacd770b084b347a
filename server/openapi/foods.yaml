paths:
  foodSearch: {}

  commonFoods: {}

  foodByBarcode: {}
