import * as z from 'zod';

const RECORD_VERSION = 1;

// On iOS, AsyncStorage moves a value that shrinks to 1,024 characters into its manifest in two
// steps, and loses the key on termination between them. Trailing spaces keep every value longer.
const MINIMUM_VALUE_LENGTH = 1025;

const envelopeSchema = z.object({ version: z.literal(RECORD_VERSION), data: z.unknown() });

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: RECORD_VERSION, data }).padEnd(MINIMUM_VALUE_LENGTH);
}

/** Returns undefined if `value` is not JSON, has another version, or violates `schema`. */
export function decodeRecord<Data>(value: string, schema: z.ZodType<Data>): Data | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(value)).data);
  } catch {
    return undefined;
  }
}
