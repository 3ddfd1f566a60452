import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listSyntaxErrorLines } from './native-syntax';

const filePaths = readdirSync('modules', { recursive: true, encoding: 'utf8' })
  .filter((relativePath) => /\.(swift|kt)$/.test(relativePath))
  .map((relativePath) => path.join('modules', relativePath));

const errors = filePaths.flatMap((filePath) => {
  const language = filePath.endsWith('.swift') ? 'swift' : 'kotlin';
  const errorLines = listSyntaxErrorLines(language, readFileSync(filePath, 'utf8'));
  return errorLines.map((line) => `${filePath}:${line}: syntax error`);
});

for (const error of errors) console.error(error);
console.log(`Parsed ${filePaths.length} Swift and Kotlin files: ${errors.length} syntax errors`);
process.exitCode = errors.length === 0 ? 0 : 1;
