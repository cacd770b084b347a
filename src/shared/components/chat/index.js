export { ChatCard } from './ChatCard';
export { ChatComposer } from './ChatComposer';
export { ChatThread } from './ChatThread';
