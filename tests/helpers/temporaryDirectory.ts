import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives each test of the calling file a new directory. Returns a function for paths inside it. */
export function setUpTemporaryDirectory() {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'jarabook-'));
  });
  afterEach(() => rmSync(directory, { recursive: true, force: true }));
  return (fileName) => path.join(directory, fileName);
}
