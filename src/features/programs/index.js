export { DayDisc } from './components/DayDisc';
export { NoProgramState } from './components/NoProgramState';
export { ProgramDayCard } from './components/ProgramDayCard';
export { ProgramDayOverview } from './components/ProgramDayOverview';
export { ProgramEditor } from './components/ProgramEditor';
export { ProgramFallbackScreen } from './components/ProgramFallbackScreen';
export { ProgramWeeks } from './components/ProgramWeeks';
export { WeekPager } from './components/WeekPager';
export { useProgramActions } from './hooks/useProgramActions';
export {
  useActiveProgram,
  useActiveProgramProgress,
  useProgramProgress,
} from './hooks/usePrograms';
export { useWeekSessions } from './hooks/useWeekSessions';
export { estimateDurationMinutes } from './utils/estimateDurationMinutes';
export { formatWeekLabel } from './utils/formatting';
export { getTrainingState } from './utils/programProgress';
