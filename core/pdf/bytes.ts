/** Keeps the argument list of `String.fromCharCode` within every engine's stack limit. */
const MAX_ARGUMENT_COUNT = 8192;

/** Returns one character per byte, so that string indexes are byte offsets. */
export function decodeLatin1(bytes: Uint8Array): string {
  let text = '';
  for (let start = 0; start < bytes.length; start += MAX_ARGUMENT_COUNT) {
    const chunk = bytes.subarray(start, start + MAX_ARGUMENT_COUNT);
    text += Reflect.apply(String.fromCharCode, null, chunk) as string;
  }
  return text;
}
