import type { BackButton } from '../../src/device/backButton';

const handlers: (() => void)[] = [];

// The Escape key stands in for Android's back button, where the newest handler wins.
window.addEventListener('keyup', (event) => {
  if (event.key === 'Escape') handlers.at(-1)?.();
});

export const browserBackButton: BackButton = {
  intercept(onPress) {
    handlers.push(onPress);
    return () => handlers.splice(handlers.indexOf(onPress), 1);
  },
};
