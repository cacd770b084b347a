export const TrainingCard = () => null;
