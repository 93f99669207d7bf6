import { clearLocalData } from '../../src/services/account/clearLocalData';
import { loadAccountState } from '../../src/services/account/context';
import { reloadAccount, requestPhoneCode } from '../../src/services/account/signIn';
import { deleteAccount, signOut, signOutOtherPhones } from '../../src/services/account/signOut';
import { releaseLedger, skipRestore } from '../../src/services/backup/restoreOffer';
import { loseResponse } from '../helpers/apiFaults';
import { addVoiceNote } from '../helpers/backupRecords';
import { createTestLedger } from '../helpers/testLedger';
import { createSignedInPhone } from '../helpers/testPhone';

let phone;
beforeEach(async () => {
  phone = await createSignedInPhone();
  await addVoiceNote(phone, (await phone.addCreditSale('Ada', 3_000_00)).id);
  await phone.backUp();
});

describe('the session', () => {
  it('is refreshed once for two calls that get a 401 together', async () => {
    const refreshTokens = jest.spyOn(phone.api, 'refreshTokens');
    phone.server.expireAccessTokens();

    await Promise.all([reloadAccount(phone), reloadAccount(phone)]);

    expect(refreshTokens).toHaveBeenCalledTimes(1);
  });

  it('survives a lost refresh response and a restart', async () => {
    phone.server.expireAccessTokens();
    phone.runDuringCall('refreshTokens', loseResponse);
    await expect(reloadAccount(phone)).rejects.toMatchObject({ code: 'network_failed' });

    await phone.restart();

    expect(await reloadAccount(phone)).toMatchObject({ googleLinked: true });
  });

  describe('after another phone signs this one out', () => {
    beforeEach(async () => {
      await signOutOtherPhones(await createSignedInPhone(phone.server));
      await expect(phone.backUp()).rejects.toMatchObject({ code: 'unauthorized' });
    });

    it('has ended', () => {
      expect(phone.getSession()).toBeNull();
    });

    it('leaves the records on the phone', async () => {
      expect(await phone.listAmounts()).toEqual([3_000_00]);
    });
  });

  it('ends offline without a request', async () => {
    const sendSignOut = jest.spyOn(phone.api, 'signOut');
    phone.network.setOffline(true);

    await signOut(phone);

    expect(phone.secureStorage.items.size).toBe(0);
    expect(sendSignOut).not.toHaveBeenCalled();
  });

  it('is removed, with the bot token, when the keychain outlives the database', async () => {
    await phone.secureStorage.setItem('botToken', 'token');

    await loadAccountState((await createTestLedger()).database, phone.secureStorage);

    expect(phone.secureStorage.items.size).toBe(0);
  });

  it.each([
    ['is corrupt', async () => '{"userId'],
    ['cannot be decrypted', () => Promise.reject(new Error('keystore failure'))],
  ])('counts as signed out when it %s', async (_, getItem) => {
    phone.secureStorage.getItem = getItem;

    await phone.restart();

    expect(phone.getSession()).toBeNull();
  });
});

it('continues with the code already sent when a second is requested too soon', async () => {
  await requestPhoneCode(phone, { phone: '08030001122' });

  expect(await requestPhoneCode(phone, { phone: '08030001122' })).toBeGreaterThan(0);
});

it('uploads nothing after a restart while the restore offer is open', async () => {
  await signOut(phone);
  await phone.addSale(100_00);
  await phone.signIn();
  await phone.restart();

  await phone.backUp();

  expect((await phone.server.readBackup()).transactions).toHaveLength(1);
});

describe('after signing in to another account', () => {
  beforeEach(async () => {
    await phone.connection.executeScript("UPDATE voiceNotes SET remoteKey = 'key'");
    await signOut(phone);
    await phone.addSale(100_00);
    await phone.signIn('bola');
  });

  it('uploads nothing before the merchant has chosen', async () => {
    await expect(skipRestore(phone)).rejects.toThrow('ownerId');

    await phone.backUp();

    expect((await phone.server.readBackup('bola')).transactions).toEqual([]);
  });

  it('uploads every record once she chooses to copy them', async () => {
    await releaseLedger(phone);
    await skipRestore(phone);

    await phone.backUp();

    expect((await phone.server.readBackup('bola')).transactions).toHaveLength(2);
  });

  it('marks voice files as not uploaded once she chooses to copy them', async () => {
    await releaseLedger(phone);

    expect(await phone.selectRows('SELECT uploaded FROM voiceNotes')).toEqual([{ uploaded: 0 }]);
  });

  it('keeps the ledger’s owner when the other account is deleted', async () => {
    const expectedState = await phone.getState();

    await deleteAccount(phone);

    expect(await phone.getState()).toEqual(expectedState);
  });
});

describe('deleteAccount', () => {
  it('keeps the records, pending and without an owner', async () => {
    await deleteAccount(phone);

    const expectedState = { ownerId: null, lastBackupAt: null, pendingCount: 3 };
    expect(await phone.getState()).toMatchObject(expectedState);
  });

  it('counts no record as backed up when its response is lost', async () => {
    phone.runDuringCall('deleteAccount', loseResponse);

    await expect(deleteAccount(phone)).rejects.toThrow();

    expect((await phone.getState()).pendingCount).toBe(3);
  });
});

describe('clearLocalData', () => {
  it('empties every table but the owner’s row', async () => {
    await phone.addSale(100_00);
    await phone.restore('replace');
    await phone.connection.executeScript(`
      INSERT INTO botDebts VALUES ('b-1', 'Ada', NULL, 100, '', 0, 'pending');
      INSERT INTO staged_customers (id) VALUES ('left by a crash');`);

    await clearLocalData(phone);

    const tables = await phone.selectRows(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'ledgerOwner'",
    );
    const rows = await Promise.all(
      tables.map(({ name }) => phone.selectRows(`SELECT * FROM ${name}`)),
    );
    expect(rows.flat()).toEqual([]);
  });

  it('removes tokens, shared files and scheduled notifications', async () => {
    const cancelAll = jest.spyOn(phone.notifications, 'cancelAll');
    await phone.secureStorage.setItem('botToken', 'token');
    await phone.saveFile();

    await clearLocalData(phone);

    expect(phone.secureStorage.items.size).toBe(0);
    expect(phone.sharing.sharedFiles).toEqual([]);
    expect(cancelAll).toHaveBeenCalled();
  });

  it('leaves the backup on the server', async () => {
    await clearLocalData(phone);

    expect((await phone.server.readBackup()).transactions).toHaveLength(1);
  });
});
