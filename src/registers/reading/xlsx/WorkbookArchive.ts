import { Inflate, Unzip, type UnzipDecoder } from 'fflate';
import { decode, Parser } from 'saxen';

import { TimeSlice } from '../../../eventLoop/yielding';

/** What one workbook may cost. 5,000 rows of 40 columns are 8 MB of XML and 200,000 cells. */
const BUDGETS = { xmlByteCount: 24 * 1024 * 1024, cellCount: 1_500_000, textLength: 8_000_000 };

/** The parser buffers an element's text, and scans it again for each chunk. */
const MAX_ELEMENT_BYTE_COUNT = 1024 * 1024;

/** Deflate expands by at most 1,032 times, so one chunk inflates to at most 2 MB. */
const CHUNK_BYTE_COUNT = 2048;

const DEFLATE_METHOD = 8;

export class WorkbookTooLargeError extends Error {}

export type Attributes = Record<string, string | undefined>;

export function isTrueAttribute(value: string | undefined): boolean {
  return value === '1' || value === 'true';
}

/** Element names come without their namespace prefix, and text with its entities decoded. */
interface XmlListener {
  onOpen?(name: string, getAttributes: () => Attributes): void;
  onClose?(name: string): void;
  onText?(text: string): void;
  /** Once it returns true, the rest of the part is left unread. */
  isDone?(): boolean;
}

/** Hands over a part's bytes still compressed, so that only the parts in use are inflated. */
class DeferredInflate implements UnzipDecoder {
  static compression = DEFLATE_METHOD;
  ondata: UnzipDecoder['ondata'] = () => undefined;

  push(chunk: Uint8Array, isFinal: boolean): void {
    this.ondata(null, chunk as Uint8Array<ArrayBuffer>, isFinal);
  }
}

function* splitBytes(chunks: readonly Uint8Array[], byteCount: number) {
  for (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += byteCount)
      yield chunk.subarray(offset, offset + byteCount);
  }
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Streams the XML parts of an .xlsx file, within fixed budgets. Every method throws on damage. */
export class WorkbookArchive {
  private readonly partsByPath = new Map<string, { isDeflated: boolean; chunks: Uint8Array[] }>();
  private readonly remaining = { ...BUDGETS };
  private readonly timeSlice = new TimeSlice();

  constructor(bytes: Uint8Array) {
    const unzip = new Unzip((file) => {
      const chunks: Uint8Array[] = [];
      const isDeflated = file.compression === DEFLATE_METHOD;
      this.partsByPath.set(file.name.toLowerCase(), { isDeflated, chunks });
      file.ondata = (error, chunk) => {
        if (error) throw error;
        chunks.push(chunk);
      };
      file.start();
    });
    unzip.register(DeferredInflate);
    // `push` recurses for each file in a chunk.
    for (const chunk of splitBytes([bytes], 16 * CHUNK_BYTE_COUNT)) unzip.push(chunk);
    unzip.push(new Uint8Array(), true);
  }

  /** Throws `WorkbookTooLargeError` once the budget is spent. */
  spendBudget(budgetName: keyof typeof BUDGETS, amount: number): void {
    this.remaining[budgetName] -= amount;
    if (this.remaining[budgetName] < 0)
      throw new WorkbookTooLargeError(`${budgetName} exceeds ${BUDGETS[budgetName]}`);
  }

  async parsePart(path: string, listener: XmlListener): Promise<void> {
    const part = this.partsByPath.get(path.toLowerCase());
    if (!part) throw new Error(`The archive has no part at path ${path}`);

    let elementByteCount = 0;
    const parser = new Parser()
      .on('openTag', (name, getAttributes) => {
        elementByteCount = 0;
        listener.onOpen?.(removePrefix(name), getAttributes);
      })
      .on('closeTag', (name) => listener.onClose?.(removePrefix(name)))
      .on('text', (text) => listener.onText?.(decode(text)))
      .on('cdata', (text) => listener.onText?.(text));

    const decoder = new TextDecoder();
    const writeXml = (bytes: Uint8Array) => {
      this.spendBudget('xmlByteCount', bytes.length);
      elementByteCount += bytes.length;
      parser.write(decoder.decode(bytes, { stream: true }));
      if (elementByteCount > MAX_ELEMENT_BYTE_COUNT)
        throw new WorkbookTooLargeError(`An element exceeds ${MAX_ELEMENT_BYTE_COUNT} bytes`);
    };

    const inflate = new Inflate(writeXml);
    for (const chunk of splitBytes(part.chunks, CHUNK_BYTE_COUNT)) {
      if (part.isDeflated) inflate.push(chunk);
      else writeXml(chunk);
      if (listener.isDone?.()) return;
      if (this.timeSlice.isElapsed) await this.timeSlice.yieldThread();
    }
    if (part.isDeflated) inflate.push(new Uint8Array(), true);
    parser.end();
  }
}
