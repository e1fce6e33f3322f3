import { COLLECTIONS } from '../../logbook/records/recordSet';
import { mapInSlices } from '../../scheduling/timeSlicing';
import type { RawRecords } from './snapshotFormat';

const TYPE_SEEDS = { literal: 1, number: 2, string: 3, array: 4, object: 5 };
const FNV_PRIME = 0x01000193;

const { imul } = Math;
const double = new Float64Array(1);
/** Little-endian on every supported processor. */
const doubleWords = new Int32Array(double.buffer);

/** A bijection in each argument, so changing one word always changes the result. */
function mixWord(hash: number, word: number): number {
  const product = imul(hash ^ word, 0x9e3779b1);
  return product ^ (product >>> 15);
}

/** FNV-1a over UTF-16 code units. */
function hashText(text: string, seed: number): number {
  const { length } = text;
  let hash = seed;
  for (let index = 0; index < length; index += 1) {
    hash = imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

function hashNumber(value: number): number {
  // Adding 0 turns -0 into 0, as JSON does.
  double[0] = value + 0;
  return mixWord(mixWord(TYPE_SEEDS.number, doubleWords[0] as number), doubleWords[1] as number);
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

/** A backup hashes the same immutable records twice: to detect a change, and for its header. */
const recordHashCache = new WeakMap<RawRecords, number>();

async function hashRecords(records: RawRecords, signal?: AbortSignal): Promise<number> {
  const keyHashes = new Map<string, number>();
  let hash = TYPE_SEEDS.array;

  function addRecord(record: unknown): void {
    hash = mixWord(hash, hashValue(record, keyHashes));
  }

  for (const collection of COLLECTIONS) {
    await mapInSlices(records[collection], addRecord, { signal });
  }
  recordHashCache.set(records, hash);
  return hash;
}

interface ChecksumInput {
  createdAt: number;
  settings: unknown;
  records: RawRecords;
}

/**
 * A 32-bit hash of the JSON values rather than of their text, so that whitespace, key order and
 * escapes may change. It detects damage, not tampering. It is part of the format: never change it.
 */
export async function computeChecksum(
  { createdAt, settings, records }: ChecksumInput,
  signal?: AbortSignal,
): Promise<string> {
  const recordHash = recordHashCache.get(records) ?? (await hashRecords(records, signal));
  const hash = mixWord(recordHash, hashValue([createdAt, settings], new Map()));
  return (hash >>> 0).toString(16).padStart(8, '0');
}
