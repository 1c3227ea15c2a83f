import { getMonth } from 'utils/dates';

export const SCHEMA_VERSION_KEY = 'schemaVersion';

/** The partition of records without a `date`. It sorts after every 'YYYY-MM' partition. */
const UNDATED_PARTITION_NAME = 'undated';

export function getPartitionName(date) {
  return date ? getMonth(date) : UNDATED_PARTITION_NAME;
}

export function getPartitionKey(collection, partitionName) {
  return `records/${collection}/${partitionName}`;
}

export function isPartitionKey(key) {
  return key.startsWith('records/');
}

export function parsePartitionKey(key) {
  const [, collection, partitionName] = key.split('/');
  return { collection, partitionName };
}

export function getSliceKey(sliceName) {
  return `state/${sliceName}`;
}

export function getQuarantineKey(key, timestamp) {
  return `quarantine/${timestamp}/${key}`;
}

export function isQuarantineKey(key) {
  return key.startsWith('quarantine/');
}
