// How SQLite writes a row: "Record Format" in https://sqlite.org/fileformat.html.
// Bytes that cannot be a row throw a RangeError.

export type Value = string | number | Uint8Array | null;

const INTEGER_BYTES = [0, 1, 2, 3, 4, 6, 8];
const [NULL, FLOAT, ZERO, ONE, FIRST_BLOB] = [0, 7, 8, 9, 12];

const utf8 = new TextDecoder();

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Seven bits to a byte, for as long as the top bit is set. */
export function readVarint(view: DataView, start: number): [value: number, end: number] {
  let value = 0;
  for (let at = start; ; at++) {
    const byte = view.getUint8(at);
    value = value * 128 + (byte % 128);
    if (byte < 128) return [value, at + 1];
  }
}

function sizeOf(type: number): number {
  if (type >= FIRST_BLOB) return Math.floor((type - FIRST_BLOB) / 2);
  return type === FLOAT ? 8 : (INTEGER_BYTES[type] ?? 0);
}

function valueOf(type: number, bytes: Uint8Array): Value {
  if (type === NULL) return null;
  if (type === ZERO || type === ONE) return type - ZERO;
  if (type === FLOAT) return viewOf(bytes).getFloat64(0);
  if (type >= FIRST_BLOB) return type % 2 === 0 ? bytes.slice() : utf8.decode(bytes);
  return bytes.subarray(1).reduce((sum, byte) => sum * 256 + byte, viewOf(bytes).getInt8(0));
}

/** A header of types, and then the values. */
export function readValues(record: Uint8Array): Value[] {
  const view = viewOf(record);
  const [headerEnd, firstType] = readVarint(view, 0);
  const values: Value[] = [];
  let end = headerEnd;
  for (let at = firstType; at < headerEnd;) {
    const [type, next] = readVarint(view, at);
    const start = end;
    end += sizeOf(type);
    values.push(valueOf(type, record.subarray(start, end)));
    at = next;
  }
  if (end !== record.length) throw new RangeError('The values do not fill their row');
  return values;
}
