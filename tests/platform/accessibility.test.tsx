import { render, screen } from '@testing-library/react-native';
import { Platform, Pressable, Text, TextInput } from 'react-native';

import { listControls, listInvalidControls } from './controls';
import { launchInYoruba, SCREEN_SEQUENCES } from './screenSequences';
import { readSourceFiles } from '../helpers/sourceFiles';

const findComponent = (name) => screen.UNSAFE_root.find(({ type }) => type.name === name);

it.each(SCREEN_SEQUENCES.filter(({ platform = Platform.OS }) => platform === Platform.OS))(
  'gives every control in $area a role and a Yoruba label',
  async ({ steps, settings, dependencies }) => {
    const app = await launchInYoruba({ settings, dependencies });

    for (const [componentName, ...actions] of steps) {
      for (const runAction of actions) await runAction(app);

      expect({
        componentName,
        isShown: listControls(findComponent(componentName)).length > 0,
        invalidControls: listInvalidControls(screen.UNSAFE_root),
      }).toEqual({ componentName, isShown: true, invalidControls: [] });
    }
  },
);

it('has a step for every screen and sheet in the source', () => {
  const declaredNames = readSourceFiles().flatMap(
    (source) => source.match(/(?<=function )[A-Z]\w+(Screen|Sheet)\b/g) ?? [],
  );
  const checkedNames = SCREEN_SEQUENCES.flatMap(({ steps }) => steps.map(([name]) => name));

  expect(declaredNames).toContain('HomeScreen');
  expect(declaredNames.filter((name) => !checkedNames.includes(name))).toEqual([]);
});

it.each([
  ['a pressable with no role', () => <Pressable aria-label="Ada" onPress={jest.fn()} />],
  ['pressable text with no role', () => <Text onPress={jest.fn()}>Ada</Text>],
  ['a text input with no label', () => <TextInput />],
  ['an English label', () => <Pressable role="button" aria-label="Save" onPress={jest.fn()} />],
])('reports %s', (_description, Control) => {
  render(<Control />);

  expect(listInvalidControls(screen.UNSAFE_root)).toHaveLength(1);
});
