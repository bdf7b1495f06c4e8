export const SETTINGS_KEY = 'settings';
export const ENTITLEMENT_KEY = 'entitlement';

export const SET_PREFIX = 'set/';
export const SET_CANDLES_PREFIX = 'set-candles/';
export const FILE_PREFIX = 'file/';
export const FILE_CANDLES_PREFIX = 'file-candles/';
export const CALL_CHUNK_PREFIX = 'calls/';
export const INVALID_RECORD_PREFIX = 'invalid/';

export function getFileCandlesPrefix(fileId: string): string {
  return `${FILE_CANDLES_PREFIX}${fileId}/`;
}

export function getInvalidRecordPrefix(key: string): string {
  return `${INVALID_RECORD_PREFIX}${key}#`;
}
