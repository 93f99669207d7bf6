import { getVoiceFileName } from '../../src/domain/voiceNotes';
import { RECORDED_BYTES } from '../fakes/audio';

/** Saves a sale with a 4 s recording, on a ledger that has `voiceFiles`. */
export async function addSaleWithAudio(phone) {
  const voiceNote = { kind: 'recorded', id: phone.generateId(), durationMs: 4000 };
  const fileName = getVoiceFileName(voiceNote.id);
  await phone.voiceFiles.writeFile(fileName, RECORDED_BYTES);
  const sale = await phone.addSale(500_00, { description: 'Rice', voiceNote });
  return { ...sale, voiceNoteId: voiceNote.id, fileName };
}

export const listVoiceFiles = (device) => [...device.voiceFiles.files.keys()];
