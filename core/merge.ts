export { mergeWithoutBase as mergeRecords } from './merge/withoutBase';
