import { screen } from '@testing-library/react-native';
import postcss from 'postcss';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import tailwind from 'tailwindcss';

import { openTab, pressControl, saveAmount } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';

// Other tests render without styles. These compile the classes for the phone, as Metro does.

let css;

beforeAll(async () => {
  process.env.NATIVEWIND_OS = Platform.OS;
  const config = jest.requireActual('../../tailwind.config').default;
  ({ css } = await postcss(tailwind(config)).process('@tailwind base; @tailwind utilities;', {
    from: undefined,
  }));
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

it('sets text in the font file of its weight', async () => {
  await launchApp();

  expect(screen.getByText('No records today')).toHaveStyle({ fontFamily: 'Inter_700Bold' });
});

it('colours a saved sale from the light palette', async () => {
  await launchApp();
  await saveAmount('Money In', '500');

  expect(screen.getByText('+₦500')).toHaveStyle({ color: '#15803d' });
});

it('recolours mounted screens when the theme changes', async () => {
  await launchApp();
  await openTab('Settings');
  await pressControl('Dark', 'radio');
  await openTab('Home');

  expect(screen.getByText('No records today')).toHaveStyle({ color: '#f1f5f9' });
});
