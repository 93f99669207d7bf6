import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { setUpFakeTimers } from '../helpers/fakeTimers';
import { flushUpdates, pressControl, saveAmount } from '../helpers/interactions';

// jest-expo mocks the other native modules. These need behaviour, or have no mock there.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({ AudioQuality: {}, IOSOutputFormat: {} }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  setNotificationChannelAsync: async () => null,
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const database = jest.requireActual('better-sqlite3')();
    return {
      execAsync: async (script) => void database.exec(script),
      runAsync: async (statement, values) => database.prepare(statement).run(values),
      getAllAsync: async (statement, values) => database.prepare(statement).all(values),
    };
  },
}));

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  return getComponent();
}

setUpFakeTimers();

it('saves a sale from the production entry', async () => {
  const Root = loadRootComponent();
  render(<Root />);
  await flushUpdates();

  await pressControl('English');
  await saveAmount('Money In', '5000');

  expect(screen.getByLabelText('In ₦5,000')).toBeVisible();
});
