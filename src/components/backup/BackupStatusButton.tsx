import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useStatusAppearance } from './useStatusAppearance';
import { useBackupState } from '../../hooks/accountState';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';

const MAX_BADGE_COUNT = 99;

export function BackupStatusButton() {
  const navigation = useNavigation();
  const { icon, tone, title } = useStatusAppearance();
  const { status, ledger } = useBackupState();
  const count = ledger.pendingCount;
  const expectsBackups = status !== 'signedOut' || ledger.ownerId !== null;

  function openBackup() {
    if (status === 'signedOut') navigation.navigate('SignIn', { purpose: 'signIn' });
    else navigation.navigate('Tabs', { screen: 'Settings' });
  }

  return (
    <View>
      <IconButton icon={icon} label={title} onPress={openBackup} />
      {expectsBackups && count > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-2 bottom-[30px] w-16 items-end"
        >
          <Badge tone={tone} label={count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : `${count}`} />
        </View>
      )}
    </View>
  );
}
