import { useTranslation } from 'react-i18next';

import { BackupCard } from '../../components/backup/BackupCard';
import { AccountSetting } from '../../components/settings/AccountSetting';
import { AppLockSetting } from '../../components/settings/AppLockSetting';
import { BackupFileSetting } from '../../components/settings/BackupFileSetting';
import { BotSetting } from '../../components/settings/BotSetting';
import { LanguageSetting } from '../../components/settings/LanguageSetting';
import { NotificationSetting } from '../../components/settings/NotificationSetting';
import { ShopDetailsSetting } from '../../components/settings/ShopDetailsSetting';
import { ThemeSetting } from '../../components/settings/ThemeSetting';
import { ListCard } from '../../components/ui/ListCard';
import { MenuRow } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionHeader } from '../../components/ui/SectionHeader';
import type { TabScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('tabs.settings')} />
      <ScrollBody>
        <BackupCard />

        <SectionHeader title={t('settings.shopSection')} />
        <ListCard>
          <ShopDetailsSetting />
          <LanguageSetting />
          <NotificationSetting />
          <AppLockSetting />
          <ThemeSetting />
        </ListCard>

        <SectionHeader title={t('settings.recordsSection')} />
        <ListCard>
          <BotSetting />
          <MenuRow
            icon="share-outline"
            title={t('csvExport.title')}
            onPress={() => navigation.navigate('Export')}
          />
          <BackupFileSetting />
          <MenuRow
            icon="trash-outline"
            title={t('deletedRecords.title')}
            onPress={() => navigation.navigate('DeletedRecords')}
          />
          <AccountSetting />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
