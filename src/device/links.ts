import { Linking } from 'react-native';

export interface Links {
  /** Resolves with false when no installed app handles `url`. */
  openUrl: (url: string) => Promise<boolean>;
  openAppSettings: () => Promise<void>;
}

export const links: Links = {
  // `canOpenURL` would need every scheme declared in the manifest; `openURL` rejects instead.
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openAppSettings: () => Linking.openSettings(),
};
