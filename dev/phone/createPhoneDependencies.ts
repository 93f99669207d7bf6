import Constants from 'expo-constants';
import { Alert } from 'react-native';

import { createDeviceDependencies } from '../../src/device/createDeviceDependencies';
import type { AppDependencies } from '../../src/device/dependencies';
import { createGoogleStandIn, getDevelopmentServerUrl } from '../api/developmentServer';

const TEST_LOGINS = ['ada', 'bola'];

function chooseTestLogin() {
  return new Promise<string | null>((resolve) => {
    Alert.alert('Test Google account', undefined, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(null) },
      ...TEST_LOGINS.map((login) => ({ text: login, onPress: () => resolve(login) })),
    ]);
  });
}

export function createPhoneDependencies(): AppDependencies {
  const bundlerUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const serverUrl = getDevelopmentServerUrl(bundlerUrl.hostname);
  return {
    ...createDeviceDependencies(serverUrl),
    googleSignIn: createGoogleStandIn(serverUrl, chooseTestLogin),
  };
}
