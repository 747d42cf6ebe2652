import { typedArrayFor } from 'pdf-lib';

/** Keeps the argument list of `String.fromCharCode` within every engine's stack limit. */
const MAX_ARGUMENT_COUNT = 8192;

/** Returns one character per byte, so that string indexes are byte offsets. */
export function decodeLatin1(bytes: Uint8Array): string {
  if (bytes.length <= MAX_ARGUMENT_COUNT) {
    return Reflect.apply(String.fromCharCode, null, bytes) as string;
  }
  let text = '';
  for (let start = 0; start < bytes.length; start += MAX_ARGUMENT_COUNT) {
    text += decodeLatin1(bytes.subarray(start, start + MAX_ARGUMENT_COUNT));
  }
  return text;
}

/** Reverses `decodeLatin1`. ASCII is its own UTF-8, for which the native encoder is much faster. */
export function encodeLatin1(text: string): Uint8Array {
  const bytes = new TextEncoder().encode(text);
  return bytes.length === text.length ? bytes : typedArrayFor(text);
}
