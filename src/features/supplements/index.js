export { SupplementChecklist } from './components/SupplementChecklist';
export { SupplementsLink } from './components/SupplementsLink';
