import type { Task } from '../../Task';
import { decodeLatin1 } from '../bytes';
import type { ByteSource } from '../ByteSource';
import { decodeTextString } from '../objects/textString';
import { reopenPdf } from '../openPdf';
import type { PdfReader } from '../PdfReader';
import type { OutlineUpdate } from './outlineUpdate';

/** Throws unless `result` ends with `update` and its xref leads to the new outline. */
export async function verifyOutlineUpdate(
  result: ByteSource,
  update: OutlineUpdate,
  task: Task,
): Promise<void> {
  if (result.size !== update.endOffset) {
    throw new Error(`result.size must be ${update.endOffset}, got ${result.size}`);
  }
  let offset = update.startOffset;
  for (const chunk of update.chunks) {
    // Without a JIT, a native string comparison is faster than a loop over the bytes.
    if (decodeLatin1(result.readBytes(offset, chunk.length)) !== decodeLatin1(chunk)) {
      throw new Error(`The ${chunk.length} bytes at offset ${offset} differ from those written`);
    }
    offset += chunk.length;
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }

  const reader = reopenPdf(result, null);
  await reader.preloadObject(reader.getCatalogRef(), task);
  verifyTitle(reader, 'First', update.firstTitle);
  verifyTitle(reader, 'Last', update.lastTitle);
}

function verifyTitle(
  reader: PdfReader,
  key: 'First' | 'Last',
  expectedTitle: string | undefined,
): void {
  const item = reader.getDict(reader.getDict(reader.getCatalog(), 'Outlines'), key);
  const actualTitle = decodeTextString(reader.getValue(item, 'Title'));
  if (actualTitle !== expectedTitle) {
    throw new Error(
      `The title of /${key} must be ${String(expectedTitle)}, got ${String(actualTitle)}`,
    );
  }
}
