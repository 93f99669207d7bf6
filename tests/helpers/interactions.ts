import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const FLUSH_ROUND_COUNT = 8;
const FLUSH_ROUND_MS = 50;

/** Lets queries, short timers and the renders that follow them finish. Needs fake timers. */
export async function flushUpdates() {
  // React renders when act() returns, and each render can start another query.
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_ROUND_MS));
  }
}

/** Runs `action`, which updates the app from outside React, such as a fake's event. */
export async function runAndFlush(action) {
  await act(async () => action());
  await flushUpdates();
}

export const advanceTime = (durationMs) =>
  runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const openTab = (name) => pressControl(name, 'tab');

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Presses keypad keys: a string of digits, or an array of key labels. */
export async function pressKeys(labels) {
  for (const label of labels) fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

/** Chooses in a `Select` by the event that each platform's native picker sends. */
export async function selectOption(label, optionLabel) {
  if (Platform.OS === 'ios') await pressControl(label, 'combobox');
  const picker = screen.getByLabelText(label);
  const index = picker.props.items.findIndex((item) => item.label === optionLabel);
  if (Platform.OS === 'ios') {
    const nativeEvent = { newValue: picker.props.items[index].value, newIndex: index };
    fireEvent(picker, 'change', { nativeEvent });
    await pressControl('Done');
  } else {
    fireEvent(picker, 'select', { nativeEvent: { position: index } });
    await flushUpdates();
  }
}

export const getToast = () => screen.getByRole('status');
export const getInlineError = () => screen.getByRole('alert');
export const listTexts = (pattern) =>
  screen.queryAllByText(pattern).map((text) => text.props.children);

/** Saves a sale or an expense from Home. `action` is the label of its tile. */
export async function saveAmount(action, digits) {
  await pressControl(action);
  await pressKeys(digits);
  await pressControl(/^Save/);
}
