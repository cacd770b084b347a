export { HistoryList } from './components/HistoryList';
export { ProgressOverview } from './components/ProgressOverview';
