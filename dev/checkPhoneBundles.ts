import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 8_000_000;
const FORBIDDEN_SOURCE =
  /^\/?(dev|test)\/|node_modules\/(react-native-web|lokijs|better-sqlite3)\//;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8')) as T;
}

for (const [platform, { bundle }] of Object.entries(
  readJson<ExportMetadata>('metadata.json').fileMetadata,
)) {
  const byteCount = statSync(path.join(EXPORT_DIRECTORY, bundle)).size;
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );

  assert.ok(
    sources.some((source) => /^\/?src\/App\.tsx$/.test(source)),
    `${bundle}.map has no project-relative source paths`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`,
  );
}
