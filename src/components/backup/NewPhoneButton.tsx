import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBackupState } from '../../hooks/accountState';
import { TextButton } from '../ui/TextButton';

/** Leads to sign-in and so to the restore offer. It shows while the ledger has had no account. */
export function NewPhoneButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, ledger } = useBackupState();

  if (status !== 'signedOut' || ledger.ownerId !== null) return null;
  return (
    <TextButton
      label={t('restore.newPhone')}
      onPress={() => navigation.navigate('SignIn', { purpose: 'signIn' })}
    />
  );
}
