import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useRuntime } from '../../providers/runtime';
import { useSetting } from '../../providers/SettingsProvider';
import { ToggleRow } from '../ui/ToggleRow';

/** Either change needs the phone's screen lock, which also proves that the merchant can pass it. */
export function AppLockSetting() {
  const { t } = useTranslation();
  const { screenLock } = useRuntime();
  const updateSettings = useUpdateSettings();
  const { showErrorMessage } = useFeedback();

  const { run: setAppLock } = useAction(async (appLock: boolean) => {
    const verification = await screenLock.verifyOwner(t('lock.title'));
    if (verification === 'unavailable' && appLock) showErrorMessage(t('lock.unavailable'));
    else if (verification !== 'refused') updateSettings({ appLock });
  });

  return (
    <ToggleRow
      icon="lock-closed"
      title={t('lock.title')}
      subtitle={t('lock.subtitle')}
      value={useSetting('appLock')}
      onChange={setAppLock}
    />
  );
}
