export const ResumeWorkoutBar = () => null;
