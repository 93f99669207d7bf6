import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../providers/ThemeProvider';
import { MenuRow } from '../ui/MenuRow';

interface Props extends Omit<ComponentProps<typeof MenuRow>, 'onPress' | 'trailing'> {
  action: { run: () => void; isRunning: boolean };
}

/** A `MenuRow` that shows a spinner while its action runs. */
export function ActionRow({ action, ...rowProps }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!action.isRunning) return <MenuRow {...rowProps} onPress={action.run} />;

  return (
    <MenuRow
      {...rowProps}
      trailing={<ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />}
    />
  );
}
