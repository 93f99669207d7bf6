import { useTranslation } from 'react-i18next';

import { HideAmountsButton } from './HideAmountsButton';
import { TodayTotals } from './TodayTotals';
import { useBusinessProfile } from '../../hooks/businessProfileQueries';
import { formatLongDay } from '../../i18n/dateFormat';
import { useToday } from '../../providers/TodayProvider';
import { BackupStatusButton } from '../backup/BackupStatusButton';
import { ScreenHeader } from '../ui/ScreenHeader';

export function HomeHeader() {
  const { t } = useTranslation();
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
      <TodayTotals />
    </ScreenHeader>
  );
}
