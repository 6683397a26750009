import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

// Checks the output of `npm run build:production`: its size, and that it holds no dev code.

const OUTPUT_DIRECTORY = 'dist';
const MAX_EXPORT_BYTES = 6_900_000;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks|scripts)\//;

const platformSchema = v.object({
  bundle: v.string(),
  assets: v.array(v.object({ path: v.string() })),
});
const metadataSchema = v.object({
  fileMetadata: v.object({ android: platformSchema, ios: platformSchema }),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

function readJson<Value>(filePath: string, schema: v.GenericSchema<unknown, Value>): Value {
  return v.parse(schema, JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')));
}

function checkPlatform(platform: string, { bundle, assets }: v.InferOutput<typeof platformSchema>) {
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...filePaths].reduce(
    (sum, filePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`);
  if (byteCount > MAX_EXPORT_BYTES) {
    throw new Error(`${platform}: byteCount=${byteCount} exceeds ${MAX_EXPORT_BYTES}.`);
  }

  const { sources } = readJson(`${bundle}.map`, sourceMapSchema);
  // Guards the check below against a change in how the map writes its paths.
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`${platform}: the source map does not list /src/App.tsx.`);
  }
  const leakedSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
  if (leakedSources.length > 0) {
    throw new Error(`${platform}: the bundle includes ${leakedSources.join(', ')}.`);
  }
}

for (const [platform, files] of Object.entries(
  readJson('metadata.json', metadataSchema).fileMetadata,
)) {
  checkPlatform(platform, files);
}
