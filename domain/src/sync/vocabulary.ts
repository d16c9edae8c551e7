/** What a device may write, in the order it is pushed: techniques go before what names them. */
export const WRITABLE_TYPES = ['technique', 'session', 'rating', 'goal', 'promotion', 'settings'] as const;
/** What the server writes and a device only pulls. */
export const READ_ONLY_TYPES = ['checkIn'] as const;
export const RECORD_TYPES = [...WRITABLE_TYPES, ...READ_ONLY_TYPES] as const;

export type WritableType = (typeof WRITABLE_TYPES)[number];
export type RecordType = (typeof RECORD_TYPES)[number];

export const isWritable = (type: RecordType): type is WritableType =>
  WRITABLE_TYPES.some((name) => name === type);

export const SYNC_LIMITS = {
  editsPerPush: 500,
  bytesPerPush: 8_000_000,
  ancestors: 5_000,
  headsPerRecord: 50,
} as const;
