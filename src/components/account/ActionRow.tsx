import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../providers/ThemeProvider';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';

interface Props extends Omit<ComponentProps<typeof MenuRow>, 'onPress'> {
  action: { run: () => void; isRunning: boolean };
}

/** A `MenuRow` that shows a spinner while its action runs. */
export function ActionRow({ action, icon, tone, ...texts }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!action.isRunning) return <MenuRow {...texts} icon={icon} tone={tone} onPress={action.run} />;
  return (
    <ListRow
      {...texts}
      titleColor={tone === 'negative' ? tone : 'primary'}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />}
    />
  );
}
