export { AssessmentsLink } from './components/AssessmentsLink';
export { IntakeClearanceNotice } from './components/IntakeClearanceNotice';
