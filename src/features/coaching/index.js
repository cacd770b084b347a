export const CoachBanner = () => null;
