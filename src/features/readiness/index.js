export const ReadinessCard = () => null;
