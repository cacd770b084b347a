export { useHistoryListProps } from './hooks/useHistoryListProps';
export { ProgressOverview } from './components/ProgressOverview';
