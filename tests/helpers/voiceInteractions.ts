import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './interactions';

export const getRecordButton = () =>
  screen.getByRole('button', { name: /^Record (a|the) voice note|^Stop recording/ });

export async function holdRecordButton(durationMs) {
  fireEvent(getRecordButton(), 'pressIn');
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function recordVoiceNote(durationMs = 2000) {
  await holdRecordButton(durationMs);
  fireEvent(getRecordButton(), 'pressOut');
  await flushUpdates();
}
