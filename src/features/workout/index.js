export { ResumeWorkoutBar } from './components/ResumeWorkoutBar';
export { StartWorkoutButton } from './components/StartWorkoutButton';
