import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Slightly above Android's double-tap timeout of 300 ms. */
const BLOCK_DURATION_MS = 350;
/** Covers Save, a `BottomBar`, a sheet's last button and the tab bar, but no key of the keypad. */
const BLOCKED_HEIGHT = 68;

/**
 * Discards touches on the bottom row just after a screen or sheet opens or closes. Main buttons
 * share that row, so a double tap on "Record payment" would otherwise also press "Save payment".
 */
export function DoubleTapGuard({ sheetCount }: { sheetCount: number }) {
  const navigation = useNavigation();
  const [routeKey, setRouteKey] = useState<string>();

  useEffect(
    () =>
      navigation.addListener('state', () => setRouteKey(navigation.getState()?.routes.at(-1)?.key)),
    [navigation],
  );

  return <TouchBlocker key={`${routeKey}:${sheetCount}`} />;
}

function TouchBlocker() {
  const insets = useSafeAreaInsets();
  const [isExpired, setIsExpired] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsExpired(true), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isExpired) return null;
  return (
    // React Native otherwise removes a view that draws nothing.
    <View
      collapsable={false}
      className="absolute bottom-0 left-0 right-0"
      style={{ height: insets.bottom + BLOCKED_HEIGHT }}
    />
  );
}
