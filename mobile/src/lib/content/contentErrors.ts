import { classifyRequestFailure, type RequestFailure } from '../apiClient';

/** The newest content package schema that this build can read. */
const SUPPORTED_SCHEMA_VERSION = 1;

export type ContentFailure = RequestFailure | 'corrupt' | 'unsupportedSchema';

export class CorruptPackageError extends Error {}
class UnsupportedSchemaError extends Error {}

export function assertSupportedSchema({ schemaVersion }: { schemaVersion: number }): void {
  if (schemaVersion > SUPPORTED_SCHEMA_VERSION) {
    throw new UnsupportedSchemaError(
      `schemaVersion=${schemaVersion} is newer than ${SUPPORTED_SCHEMA_VERSION}`,
    );
  }
}

export function classifyContentFailure(error: unknown): ContentFailure {
  if (error instanceof CorruptPackageError) return 'corrupt';
  if (error instanceof UnsupportedSchemaError) return 'unsupportedSchema';
  return classifyRequestFailure(error);
}
