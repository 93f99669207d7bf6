import { getInlineError, pressControl, pressKeys } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { recordVoiceNote } from '../helpers/voiceInteractions';

it('check 6: a denied microphone shows a message, and the sale saves without audio', async () => {
  const { device, ledger } = await launchApp();
  device.microphone.hasPermission.mockResolvedValue(false);
  device.microphone.requestPermission.mockResolvedValue(false);
  await pressControl('Money In');
  await pressKeys('500');

  await recordVoiceNote(100);
  expect(getInlineError()).toHaveTextContent(/The microphone is not allowed/);
  await pressControl(/^Save/);

  expect(await ledger.listTransactions()).toMatchObject([{ amount: 500_00, voiceNoteId: null }]);
});
