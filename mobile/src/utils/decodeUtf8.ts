import { strFromU8 } from 'fflate';

const NON_ASCII_RUN = /[\x80-\xff]+/g;

/**
 * Without TextDecoder, which Hermes may lack, fflate decodes one character at a time and blocks the
 * screen for seconds on a content package. These built-ins do the same work natively.
 * Throws a URIError if `bytes` is not UTF-8.
 */
export function decodeUtf8(bytes: Uint8Array): string {
  const latin1Text = strFromU8(bytes, true);
  return latin1Text.replace(NON_ASCII_RUN, (run) => decodeURIComponent(escape(run)));
}
