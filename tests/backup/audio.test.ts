import { ApiError } from '../../src/api/errors';
import { DELETED_AUDIO_RETENTION_MS } from '../../src/domain/voiceNotes';
import { clearLocalData } from '../../src/services/account/clearLocalData';
import { signOut } from '../../src/services/account/signOut';
import { releaseLedger, skipRestore } from '../../src/services/backup/restoreOffer';
import { deleteTransaction, undeleteTransaction } from '../../src/services/ledger/deletion';
import { undoSave } from '../../src/services/ledger/undoSave';
import { cleanUpAudio } from '../../src/services/voice/cleanUpAudio';
import { loadAudio } from '../../src/services/voice/loadAudio';
import { RECORDED_BYTES } from '../fakes/audio';
import { createSignedInPhone } from '../helpers/testPhone';
import { addSaleWithAudio, listVoiceFiles } from '../helpers/voiceNotes';

let phone;
let sale;
let uploadMedia;
beforeEach(async () => {
  phone = await createSignedInPhone();
  sale = await addSaleWithAudio(phone);
  uploadMedia = jest.spyOn(phone.api, 'uploadMedia');
});

describe('upload', () => {
  describe('of a file that fails', () => {
    beforeEach(async () => {
      uploadMedia.mockRejectedValue(new ApiError('offline', 'no network'));
      await expect(phone.backUp()).rejects.toThrow();
    });

    it('has sent the records first', async () => {
      expect((await phone.server.readBackup()).transactions).toHaveLength(1);
    });

    it('counts the file as pending', async () => {
      expect((await phone.getState()).pendingCount).toBe(1);
    });
  });

  it('sends a file once', async () => {
    await phone.backUp();
    await phone.backUp();

    expect(uploadMedia).toHaveBeenCalledTimes(1);
  });

  it('continues after a refused file', async () => {
    await addSaleWithAudio(phone);
    uploadMedia.mockRejectedValueOnce(new ApiError('payload_too_large', 'over 2 MB'));

    await phone.backUp();

    const expectedState = { rejectedCount: 1, ledger: { pendingCount: 1 } };
    expect(phone.backupStore.getState()).toMatchObject(expectedState);
  });

  it('does not send a refused file again', async () => {
    uploadMedia.mockRejectedValue(new ApiError('media_quota_exceeded', 'over 2 GB'));

    await phone.backUp();
    await phone.backUp();

    expect(uploadMedia).toHaveBeenCalledTimes(1);
  });

  it('continues after a missing file', async () => {
    await addSaleWithAudio(phone);
    await phone.voiceFiles.deleteFile(sale.fileName);

    await phone.backUp();

    expect(uploadMedia).toHaveBeenCalledTimes(1);
    expect((await phone.getState()).pendingCount).toBe(0);
  });

  it('sends a file again when the ledger is copied to another account', async () => {
    await phone.backUp();
    await signOut(phone);
    await phone.signIn('bola');
    await releaseLedger(phone);
    await skipRestore(phone);

    await phone.backUp();

    expect(uploadMedia).toHaveBeenCalledTimes(2);
  });
});

describe('on a restored phone', () => {
  let newPhone;
  beforeEach(async () => {
    await phone.backUp();
    newPhone = await createSignedInPhone(phone.server);
    await newPhone.restore();
  });

  it('downloads nothing before playback', () => {
    expect(listVoiceFiles(newPhone)).toEqual([]);
  });

  it('keeps the downloaded bytes', async () => {
    const fileName = await loadAudio(newPhone, sale.voiceNoteId);
    await cleanUpAudio(newPhone);

    expect(await newPhone.voiceFiles.readFile(fileName)).toEqual(RECORDED_BYTES);
  });

  it('marks a note that the server has purged', async () => {
    newPhone.api.downloadMedia = () => Promise.reject(new ApiError('media_not_found', 'purged'));

    await loadAudio(newPhone, sale.voiceNoteId);

    expect(await newPhone.selectRows('SELECT uploaded FROM voiceNotes')).toEqual([{ uploaded: 0 }]);
  });

  it('drops a download that ends after the ledger was removed', async () => {
    newPhone.runDuringCall('downloadMedia', () => clearLocalData(newPhone));

    await loadAudio(newPhone, sale.voiceNoteId);

    expect(listVoiceFiles(newPhone)).toEqual([]);
  });
});

describe('retention', () => {
  it.each([
    [DELETED_AUDIO_RETENTION_MS, 1],
    [DELETED_AUDIO_RETENTION_MS + 1, 0],
  ])('%i ms after a deletion leaves %i files', async (elapsedMs, expectedCount) => {
    await deleteTransaction(phone, sale.id);
    phone.clock.now += elapsedMs;

    await cleanUpAudio(phone);

    expect(listVoiceFiles(phone)).toHaveLength(expectedCount);
  });

  it('uploads again the audio of a record brought back after the server’s retention', async () => {
    await phone.backUp();
    await deleteTransaction(phone, sale.id);
    phone.clock.now += DELETED_AUDIO_RETENTION_MS + 1;
    await undeleteTransaction(phone, sale.id);

    await phone.backUp();

    expect(uploadMedia).toHaveBeenCalledTimes(2);
  });

  it('tells the server that the note of an undone save is deleted', async () => {
    await undoSave(phone, sale);

    await phone.backUp();

    expect((await phone.server.readBackup()).voiceNotes[0].deletedAt).toBeDefined();
  });

  it('keeps the audio that undoing a replace needs', async () => {
    await phone.server.storePage({});
    await phone.restore('replace');

    await cleanUpAudio(phone);

    expect(await phone.listAmounts()).toEqual([]);
    expect(listVoiceFiles(phone)).toEqual([sale.fileName]);
  });

  it('deletes all audio with the local data', async () => {
    await clearLocalData(phone);

    expect(listVoiceFiles(phone)).toEqual([]);
  });
});
