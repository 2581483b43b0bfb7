// Tells what a file is from its opening bytes, since names and extensions cannot be relied on.
import { CsvReader, findTable } from './csv';
import { JsonDocumentReader, pathToEntries } from './jsonDocument';
import { joinBytes, JsonLinesReader } from './jsonLines';
import { Refusal, type Cause, type RowReader, type Source } from './rows';

const HEAD_BYTES = 256 * 1024;

const SIGNATURES: [RegExp, Cause][] = [
  [/^(\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF|ID3|OggS|\x1aE\xdf\xa3|[^]{4}ftyp)/, 'media'],
  [/^(%PDF|\{\\rtf|(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html))/i, 'document'],
  [/^\xd0\xcf\x11\xe0/, 'spreadsheet'],
  [/^(\xff\xfe|\xfe\xff|[ -~]\0[ -~]\0)/, 'notUtf8'],
];

const asLatin1 = (bytes: Uint8Array): string => String.fromCharCode(...bytes.subarray(0, 32));

export async function headOf(source: Source): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let length = 0;
  for await (const piece of source.pieces()) {
    pieces.push(piece);
    if ((length += piece.length) >= HEAD_BYTES) break;
  }
  return joinBytes(pieces, length).subarray(0, HEAD_BYTES);
}

export const isZip = (head: Uint8Array): boolean =>
  /^PK(\x03\x04|\x05\x06|\x07\x08)/.test(asLatin1(head));

/** Makes readers for the file that opens with `head`, or refuses it. */
export function readerFor(head: Uint8Array): () => RowReader {
  const signed = SIGNATURES.find(([signature]) => signature.test(asLatin1(head)));
  if (signed) throw new Refusal(signed[1]);
  const text = new TextDecoder().decode(head);
  const opening = text.trimStart();
  if (!opening) throw new Refusal('empty');

  if (/^\[\s*([[{\]"\d]|$)/.test(opening)) return () => new JsonDocumentReader('$.*');
  if (opening.startsWith('{')) {
    const path = pathToEntries(head);
    const isOneALine = path === '$' && /^.*\},?[ \t\r]*(\n|$)/.test(opening);
    return () => (path && !isOneALine ? new JsonDocumentReader(path) : new JsonLinesReader());
  }
  // JSON below a title, a comment or a code fence.
  const secondLine = opening.slice(opening.indexOf('\n') + 1).trimStart();
  if (/^\{\s*".*\},?[ \t\r]*(\n|$)/.test(secondLine)) return () => new JsonLinesReader();
  if (/^(\[\s*)?\{\s*"/.test(secondLine)) throw new Refusal('brokenJson');

  const table = findTable(text);
  if (table) return () => new CsvReader(table);
  throw new Refusal(text.includes('\0') ? 'notText' : 'noEntries');
}
