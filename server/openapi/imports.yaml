paths:
  workoutImports: {}

  workoutImport: {}
