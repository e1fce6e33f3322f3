import { type Collection, COLLECTIONS } from '../../logbook/records/recordSet';
import { mapInSlices } from '../../scheduling/timeSlicing';

const TYPE_SEEDS = { literal: 1, number: 2, string: 3, array: 4, object: 5 };

const { imul } = Math;
const numberView = new DataView(new ArrayBuffer(8));

/** A bijection in each argument, so changing one word always changes the result. */
function mixWord(hash: number, word: number): number {
  const product = imul(hash ^ word, 0x9e3779b1);
  return product ^ (product >>> 15);
}

function hashText(text: string, seed: number): number {
  let hash = seed;
  for (let index = 0; index < text.length; index += 1) hash = mixWord(hash, text.charCodeAt(index));
  return mixWord(hash, text.length);
}

function hashNumber(value: number): number {
  // Adding 0 turns -0 into 0, as JSON does.
  numberView.setFloat64(0, value + 0);
  return mixWord(mixWord(TYPE_SEEDS.number, numberView.getInt32(0)), numberView.getInt32(4));
}

/** Sums the properties' hashes, so their order does not matter. */
function hashObject(object: Record<string, unknown>, keyHashes: Map<string, number>): number {
  let sum = 0;
  for (const key of Object.keys(object)) {
    const value = object[key];
    if (value === undefined) continue;
    let keyHash = keyHashes.get(key);
    if (keyHash === undefined) {
      keyHash = hashText(key, TYPE_SEEDS.object);
      keyHashes.set(key, keyHash);
    }
    sum = (sum + mixWord(keyHash, hashValue(value, keyHashes))) | 0;
  }
  return mixWord(TYPE_SEEDS.object, sum);
}

function hashValue(value: unknown, keyHashes: Map<string, number>): number {
  if (typeof value === 'number') return hashNumber(value);
  if (typeof value === 'string') return hashText(value, TYPE_SEEDS.string);
  if (value === null || typeof value !== 'object') return hashText(`${value}`, TYPE_SEEDS.literal);
  if (!Array.isArray(value)) return hashObject(value as Record<string, unknown>, keyHashes);
  return value.map((item) => hashValue(item, keyHashes)).reduce(mixWord, TYPE_SEEDS.array);
}

interface ChecksumInput {
  createdAt: number;
  settings: unknown;
  records: Record<Collection, readonly unknown[]>;
}

/**
 * A 32-bit hash of the JSON values rather than of their text, so that whitespace, key order and
 * escapes may change. It detects damage, not tampering. It is part of the format: never change it.
 */
export async function computeChecksum(
  { createdAt, settings, records }: ChecksumInput,
  signal?: AbortSignal,
): Promise<string> {
  const keyHashes = new Map<string, number>();
  const values = [createdAt, settings].concat(...COLLECTIONS.map((name) => records[name]));
  const hashes = await mapInSlices(values, (value) => hashValue(value, keyHashes), { signal });
  return (hashes.reduce(mixWord, TYPE_SEEDS.array) >>> 0).toString(16).padStart(8, '0');
}
