export { DayDisc } from './components/DayDisc';
export { NoProgramState } from './components/NoProgramState';
export { ProgramDayCard } from './components/ProgramDayCard';
export { ProgramDayOverview } from './components/ProgramDayOverview';
export { ProgramEditor } from './components/ProgramEditor';
export { ProgramFallbackScreen } from './components/ProgramFallbackScreen';
export { ProgramWeeks } from './components/ProgramWeeks';
export { WeekCountField } from './components/WeekCountField';
export { WeekPager } from './components/WeekPager';
export { useExercisesById } from './hooks/useExercisesById';
export { useProgramActions } from './hooks/useProgramActions';
export {
  useActiveProgram,
  useActiveProgramProgress,
  useProgramProgress,
} from './hooks/usePrograms';
export { useWeekSessions } from './hooks/useWeekSessions';
export { estimateDurationMinutes } from './utils/estimateDurationMinutes';
export { formatSchedule, formatWeekLabel } from './utils/formatting';
export { listWeekDays } from './utils/programDays';
export { calculateProgramProgress, getTrainingState } from './utils/programProgress';
export { swapDayExercise } from './utils/swapDayExercise';
