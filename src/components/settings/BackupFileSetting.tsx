import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../ui/MenuRow';

export function BackupFileSetting() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="archive-outline"
      title={t('backupFile.title')}
      subtitle={t('backupFile.subtitle')}
      onPress={() => navigation.navigate('BackupFile')}
    />
  );
}
