import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeVoiceFiles } from '../fakes/audio';
import { launchWithServer, signInByGoogle } from '../helpers/accountInteractions';
import {
  getInlineError,
  openTab,
  pressControl,
  pressKeys,
  runAndFlush,
} from '../helpers/interactions';
import { launchApp, restartApp } from '../helpers/launchApp';
import { createSignedInPhone } from '../helpers/testPhone';
import { getRecordButton, holdRecordButton, recordVoiceNote } from '../helpers/voiceInteractions';
import { addSaleWithAudio, listVoiceFiles } from '../helpers/voiceNotes';

let device;
let ledger;

async function expectOnlySavedFile() {
  const [{ voiceNoteId }] = await ledger.listTransactions();
  expect(listVoiceFiles(device)).toEqual([`${voiceNoteId}.m4a`]);
}

describe('the entry form', () => {
  beforeEach(async () => {
    ({ device, ledger } = await launchApp());
    await pressControl('Money In');
    await pressKeys('500');
  });

  it('marks the saved row with a microphone', async () => {
    await recordVoiceNote();
    await pressControl(/^Save/);

    expect(screen.getByLabelText('Voice note')).toBeOnTheScreen();
  });

  it('plays the error haptic when a recording is too short', async () => {
    await recordVoiceNote(300);

    expect(device.haptics.playEffect).toHaveBeenLastCalledWith('error');
  });

  it('keeps only the last of two recordings', async () => {
    await recordVoiceNote();
    await recordVoiceNote();
    await pressControl(/^Save/);

    await expectOnlySavedFile();
  });

  it('saves a recording that is still running', async () => {
    await holdRecordButton(2000);
    await pressControl(/^Save/);

    await expectOnlySavedFile();
  });

  it('leaves no file when it is discarded', async () => {
    await recordVoiceNote();
    await pressControl('Back');
    await pressControl('Discard');

    expect(listVoiceFiles(device)).toEqual([]);
  });

  it('keeps the recording when the app goes to the background', async () => {
    await holdRecordButton(2000);
    await runAndFlush(() => device.appState.emitState('background'));

    expect(screen.getByText('0:00 / 0:02')).toBeOnTheScreen();
  });

  it('starts and stops on a screen reader’s activation', async () => {
    fireEvent(getRecordButton(), 'accessibilityAction');
    await act(() => jest.advanceTimersByTimeAsync(3000));
    await runAndFlush(() => fireEvent(getRecordButton(), 'accessibilityAction'));

    expect(screen.getByText('0:00 / 0:03')).toBeOnTheScreen();
  });
});

describe('a saved voice note', () => {
  beforeEach(async () => {
    const voiceFiles = createFakeVoiceFiles();
    const seed = (newLedger) => addSaleWithAudio({ ...newLedger, voiceFiles });
    ({ device, ledger } = await launchApp({ seed, dependencies: { voiceFiles } }));
    await pressControl(/Rice/);
  });

  it('stops playing when another screen opens', async () => {
    await pressControl('Play the voice note');
    await pressControl('Edit');

    expect(device.audioPlayer.isPlaying).toBe(false);
  });

  it('can be deleted and recorded again', async () => {
    await pressControl('Delete voice note');
    await runAndFlush(() => fireEvent.press(screen.getByText('Delete voice note')));
    await recordVoiceNote();

    await expectOnlySavedFile();
  });

  it('survives an edit that replaced it and was discarded', async () => {
    await pressControl('Edit');
    await recordVoiceNote();
    await pressControl('Back');
    await pressControl('Discard');

    await expectOnlySavedFile();
  });

  it('loses its file when an edit deletes it', async () => {
    await pressControl('Edit');
    await pressControl('Delete voice note');
    await pressControl(/^Save/);

    expect(listVoiceFiles(device)).toEqual([]);
  });

  it('is the only file left after a restart', async () => {
    await device.voiceFiles.writeFile('orphan.m4a', Uint8Array.of(1));
    await restartApp(device);

    await expectOnlySavedFile();
  });

  it('shows as unavailable when its only copy is gone', async () => {
    device.voiceFiles.files.clear();
    await pressControl('Play the voice note');

    expect(screen.getByText(/This voice note is unavailable/)).toBeOnTheScreen();
  });
});

describe('after a restore', () => {
  beforeEach(async () => {
    const oldPhone = await createSignedInPhone();
    await addSaleWithAudio(oldPhone);
    await oldPhone.backUp();
    ({ device } = await launchWithServer(oldPhone.server));
    await signInByGoogle();
    await pressControl('Restore');
  });

  it('offers to retry a download that failed', async () => {
    await openTab('Home');
    await pressControl(/Rice/);
    await runAndFlush(() => device.network.setOffline(true));
    await pressControl('Play the voice note');
    expect(getInlineError()).toHaveTextContent(/offline/);

    await runAndFlush(() => device.network.setOffline(false));
    await pressControl('Try again');

    expect(device.audioPlayer.isPlaying).toBe(true);
  });

  it('opens no player for a download that ends after the screen closed', async () => {
    let finishDownload;
    device.api.downloadMedia = () => new Promise((resolve) => (finishDownload = resolve));
    await openTab('Home');
    await pressControl(/Rice/);
    await pressControl('Play the voice note');
    await pressControl('Back');

    await runAndFlush(() => finishDownload(Uint8Array.of(1)));

    expect(device.audioPlayer.listeners).toBeNull();
  });

  it('warns that copying to another account loses audio', async () => {
    await pressControl(/^Account/);
    await pressControl(/Your records stay on this phone/);
    await runAndFlush(() => fireEvent.press(screen.getAllByText('Sign out').at(-1)));
    device.googleSignIn.requestCredentials.mockResolvedValue({ idToken: 'google:bola' });
    await signInByGoogle();

    expect(screen.getByText(/those voice notes will not play/)).toBeOnTheScreen();
  });
});
