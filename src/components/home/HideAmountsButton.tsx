import { useTranslation } from 'react-i18next';

import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useSetting } from '../../providers/SettingsProvider';
import { IconButton } from '../ui/IconButton';

export function HideAmountsButton() {
  const { t } = useTranslation();
  const hideAmounts = useSetting('hideAmounts');
  const updateSettings = useUpdateSettings();
  return (
    <IconButton
      icon={hideAmounts ? 'eye-off-outline' : 'eye-outline'}
      label={t(hideAmounts ? 'home.showAmounts' : 'home.hideAmounts')}
      onPress={() => updateSettings({ hideAmounts: !hideAmounts })}
    />
  );
}
