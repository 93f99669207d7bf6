import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expo } from '../app.json';
import developmentConfig from '../dev/app.config';
import { LANGUAGES } from '../src/domain/languages';

it.each([
  ['.', expo],
  ['dev', developmentConfig],
])('finds every asset of the Expo project in "%s"', (projectDirectory, config) => {
  const assetPaths = JSON.stringify(config).match(/[^"]+\.(png|json)/g);

  expect(assetPaths.filter((path) => !existsSync(join(projectDirectory, path)))).toEqual([]);
});

it.each(LANGUAGES)('has the iOS permission texts in %s', (language) => {
  const { ios } = JSON.parse(readFileSync(expo.locales[language], 'utf8'));

  expect(Object.keys(ios)).toEqual(['NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription']);
});
