export const AssessmentsLink = () => null;
