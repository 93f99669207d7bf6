import { BackHandler } from 'react-native';

export interface BackButton {
  /** Sends Android's back presses to `onPress` alone, until the returned function is called. */
  intercept: (onPress: () => void) => () => void;
}

export const backButton: BackButton = {
  intercept(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
