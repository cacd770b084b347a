export const BackgroundTasks = () => null;
