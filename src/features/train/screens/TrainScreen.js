export const TrainScreen = () => null;
