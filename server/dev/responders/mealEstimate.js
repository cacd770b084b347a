export function createReply() {
  return {
    meal: { name: 'Chicken rice bowl', grams: 300, kcal: 450, proteinG: 34, carbsG: 50, fatG: 12 },
  };
}
