import { pressControl } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { recordVoiceNote } from '../helpers/voiceInteractions';

it('plays the error haptic when a recording is too short', async () => {
  const { device } = await launchApp();
  await pressControl('Money In');

  await recordVoiceNote(300);

  expect(device.haptics.playEffect).toHaveBeenLastCalledWith('error');
});
