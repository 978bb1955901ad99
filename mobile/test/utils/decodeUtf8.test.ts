import { decodeUtf8 } from '../../src/utils/decodeUtf8';

it.each(['', 'Camiño', '100% + 5 €', '%41 %u0041', '🥾'])('decodes %j', (text) => {
  expect(decodeUtf8(Buffer.from(text))).toBe(text);
});

it('rejects a truncated character', () => {
  expect(() => decodeUtf8(new Uint8Array([0x61, 0xc3]))).toThrow(URIError);
});
