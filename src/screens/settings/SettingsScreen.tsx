import { useTranslation } from 'react-i18next';

import { LanguageSetting } from '../../components/settings/LanguageSetting';
import { ThemeSetting } from '../../components/settings/ThemeSetting';
import { ListCard } from '../../components/ui/ListCard';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionHeader } from '../../components/ui/SectionHeader';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('tabs.settings')} />
      <ScrollBody>
        <SectionHeader title={t('settings.appSection')} />
        <ListCard>
          <LanguageSetting />
          <ThemeSetting />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
