export { useRecordStore } from './RecordStoreProvider';
export { useLocalValue } from './useLocalValue';
export { usePagedRecords } from './usePagedRecords';
export { useRecordQuery, useRecords } from './useRecordQuery';
export { useRecordWriter } from './useRecordWriter';
export { useWriteFailureHandler } from './useWriteFailureHandler';
