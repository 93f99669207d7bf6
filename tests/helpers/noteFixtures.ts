import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Reads a file of invented, model-labelled notes, one JSON object a line. */
export function readNoteFixture(name) {
  const text = readFileSync(join(__dirname, '../fixtures/notes', `${name}.jsonl`), 'utf8');
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}
