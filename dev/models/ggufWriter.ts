const GGUF_VERSION = 3;
const ALIGNMENT_BYTES = 32;
const VALUE_TYPE_IDS = {
  uint32: 4,
  int32: 5,
  float32: 6,
  string: 8,
  array: 9,
} as const;
const TENSOR_TYPE_IDS = { F32: 0, Q8_0: 8 } as const;

/** A value in the GGUF encoding, with its type id. */
export interface MetadataValue {
  typeId: number;
  bytes: Buffer;
}

export interface Tensor {
  name: string;
  /** Row length first. */
  dimensions: number[];
  type: keyof typeof TENSOR_TYPE_IDS;
  data: Buffer;
}

function encodeUint32(value: number): Buffer {
  return Buffer.from(Uint32Array.of(value).buffer);
}

function encodeUint64(value: number): Buffer {
  return Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
}

function encodeString(text: string): Buffer {
  const bytes = Buffer.from(text);
  return Buffer.concat([encodeUint64(bytes.length), bytes]);
}

export function createUint32Value(value: number): MetadataValue {
  return { typeId: VALUE_TYPE_IDS.uint32, bytes: encodeUint32(value) };
}

export function createInt32Value(value: number): MetadataValue {
  const bytes = Buffer.from(Int32Array.of(value).buffer);
  return { typeId: VALUE_TYPE_IDS.int32, bytes };
}

export function createFloat32Value(value: number): MetadataValue {
  const bytes = Buffer.from(Float32Array.of(value).buffer);
  return { typeId: VALUE_TYPE_IDS.float32, bytes };
}

export function createStringValue(text: string): MetadataValue {
  return { typeId: VALUE_TYPE_IDS.string, bytes: encodeString(text) };
}

/** Every item must have the type of the first. */
export function createArrayValue(items: MetadataValue[]): MetadataValue {
  const bytes = Buffer.concat([
    encodeUint32(items[0]?.typeId ?? VALUE_TYPE_IDS.uint32),
    encodeUint64(items.length),
    ...items.map(item => item.bytes),
  ]);
  return { typeId: VALUE_TYPE_IDS.array, bytes };
}

function padToAlignment(bytes: Buffer): Buffer {
  const length = Math.ceil(bytes.length / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
  return length === bytes.length ? bytes : Buffer.concat([bytes], length);
}

export function encodeGguf(
  metadata: Record<string, MetadataValue>,
  tensors: Tensor[],
): Buffer {
  const entries = Object.entries(metadata);
  const header = [
    Buffer.from('GGUF'),
    encodeUint32(GGUF_VERSION),
    encodeUint64(tensors.length),
    encodeUint64(entries.length),
  ];
  for (const [key, { typeId, bytes }] of entries) {
    header.push(encodeString(key), encodeUint32(typeId), bytes);
  }

  const tensorData: Buffer[] = [];
  let offsetBytes = 0;
  for (const { name, dimensions, type, data } of tensors) {
    header.push(
      encodeString(name),
      encodeUint32(dimensions.length),
      ...dimensions.map(encodeUint64),
      encodeUint32(TENSOR_TYPE_IDS[type]),
      encodeUint64(offsetBytes),
    );
    const paddedData = padToAlignment(data);
    tensorData.push(paddedData);
    offsetBytes += paddedData.length;
  }
  return Buffer.concat([padToAlignment(Buffer.concat(header)), ...tensorData]);
}
