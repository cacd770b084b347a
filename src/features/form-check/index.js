export { FormCheckView } from './components/FormCheckView';
