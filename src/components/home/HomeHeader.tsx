import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HideAmountsButton } from './HideAmountsButton';
import type { Totals } from '../../domain/listing';
import { useBusinessProfile } from '../../hooks/businessProfileQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { formatLongDay } from '../../i18n/dateFormat';
import { useToday } from '../../providers/TodayProvider';
import { BackupStatusButton } from '../backup/BackupStatusButton';
import { HeaderFigure } from '../ui/HeaderFigure';
import { Icon, type IconName } from '../ui/Icon';
import { ScreenHeader } from '../ui/ScreenHeader';

/** `totals` is undefined while it is loading or unreadable. */
export function HomeHeader({ totals }: { totals: Totals | undefined }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const today = useToday();
  const { data: profile } = useBusinessProfile();

  return (
    <ScreenHeader
      title={profile?.name ?? t('common.appName')}
      subtitle={formatLongDay(t, today)}
      actions={
        <>
          <HideAmountsButton />
          <BackupStatusButton />
        </>
      }
    >
      <HeaderFigure label={t('home.netToday')} value={formatAmount(totals?.netKobo)} />
      <View className="-mt-1 flex-row gap-2.5">
        <TotalTile
          icon="arrow-down-circle"
          label={t('ledger.in')}
          value={formatAmount(totals?.inKobo)}
        />
        <TotalTile
          icon="arrow-up-circle"
          label={t('ledger.out')}
          value={formatAmount(totals?.outKobo)}
        />
      </View>
    </ScreenHeader>
  );
}

function TotalTile({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <View className="flex-1 flex-row items-center gap-1.5 rounded-field bg-black/20 px-2 py-1.5">
      <Icon name={icon} color="inverse" size={24} />
      <View className="flex-1">
        <HeaderFigure size="small" label={label} value={value} />
      </View>
    </View>
  );
}
