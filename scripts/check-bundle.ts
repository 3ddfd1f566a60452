import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist';
const METADATA_PATH = path.join(OUTPUT_DIRECTORY, 'metadata.json');
const MAX_BYTECODE_BYTES = 7_000_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

// Source map paths start at the project root.
const ENTRY_SOURCE = '/src/entry.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;

const bundleSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({ fileMetadata: z.object({ ios: bundleSchema, android: bundleSchema }) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  assert(existsSync(filePath), `${filePath} does not exist; run npm run build first`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(bundlePath: string): void {
  const bytecode = readFileSync(bundlePath);
  assert(bytecode.toString('hex', 0, 8) === HERMES_MAGIC_HEX, `${bundlePath} is not Hermes bytecode`);
  assert(
    bytecode.length < MAX_BYTECODE_BYTES,
    `${bundlePath} has ${bytecode.length} bytes; MAX_BYTECODE_BYTES is ${MAX_BYTECODE_BYTES}`,
  );

  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  assert(sources.includes(ENTRY_SOURCE), `${bundlePath}.map does not list ${ENTRY_SOURCE}`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(developmentSources.length === 0, `${bundlePath} contains ${developmentSources.join(', ')}`);

  console.log(`${bundlePath}: ${bytecode.length} bytes, ${sources.length} sources, none from dev/ or test/`);
}

const { fileMetadata } = metadataSchema.parse(readJson(METADATA_PATH));
for (const { bundle } of Object.values(fileMetadata)) checkBundle(path.join(OUTPUT_DIRECTORY, bundle));
