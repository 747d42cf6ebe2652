import { parseDefinition, type Definition } from '../inventory/Definition';
import { LazyStream } from '../objects/LazyStream';
import { STREAM_END_PATTERN } from '../objects/objectSyntax';
import type { ByteRange } from '../objects/parseObject';
import type { PdfReader } from '../PdfReader';

/** A stream's range is from its dictionary to `endstream`, or to the end of truncated data. */
export function findValueRange(reader: PdfReader, definition: Definition): ByteRange | undefined {
  const body = parseDefinition(reader, definition);
  if (!(body?.value instanceof LazyStream)) return body;
  const dataEnd = reader.getStreamRange(body.value).end;
  const keyword = reader.source.findPattern(STREAM_END_PATTERN, dataEnd, definition.end);
  return { start: body.start, end: keyword?.groups[0] === 'endstream' ? keyword.end : dataEnd };
}
