export { useApi } from './useApi';
export { useFileTransfer } from './useFileTransfer';
