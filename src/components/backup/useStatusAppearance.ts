import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../domain/phone';
import { useBackupState, useSession } from '../../hooks/accountState';
import { useFormatters } from '../../hooks/useFormatters';
import { translateError } from '../../i18n/errorMessages';
import type { BackupStatus } from '../../services/backup/backupStatus';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';
import { joinDetails } from '../ui/joinDetails';

const ICONS: Record<BackupStatus, { icon: IconName; tone: Tone }> = {
  restoring: { icon: 'cloud-download', tone: 'brand' },
  signedOut: { icon: 'cloud-offline', tone: 'warning' },
  setupPending: { icon: 'pause-circle', tone: 'warning' },
  running: { icon: 'sync', tone: 'brand' },
  offline: { icon: 'cloud-offline', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'negative' },
  rejected: { icon: 'alert-circle', tone: 'negative' },
  waiting: { icon: 'cloud-upload', tone: 'brand' },
  backedUp: { icon: 'cloud-done', tone: 'positive' },
};

/** The backup status as Home and Settings show it. */
export function useStatusAppearance() {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { status, ledger, lastError, rejectedCount } = useBackupState();
  const phone = useSession()?.phone;

  const formatWaiting = () => t('backup.waiting', { count: ledger.pendingCount });
  const lastBackup = ledger.lastBackupAt === null ? null : formatDayAndTime(ledger.lastBackupAt);

  function describeStatus(): { title: string; detail: string } {
    switch (status) {
      case 'restoring':
        return { title: t('restore.running'), detail: t('restore.runningMessage') };
      case 'signedOut':
        return { title: t('backup.signedOut'), detail: t('backup.signedOutDetail') };
      case 'setupPending':
        return { title: t('backup.setupPending'), detail: t('backup.setupPendingDetail') };
      case 'running':
        return {
          title: t('backup.running'),
          detail: ledger.pendingCount > 0 ? formatWaiting() : '',
        };
      case 'offline':
        return { title: formatWaiting(), detail: t('backup.offlineDetail') };
      case 'failed':
        return { title: t('backup.failed'), detail: translateError(t, lastError) };
      case 'rejected':
        return {
          title: t('backup.rejected', { count: rejectedCount }),
          detail: t('backup.rejectedDetail'),
        };
      case 'waiting':
        return {
          title: formatWaiting(),
          detail: lastBackup === null ? '' : t('backup.lastBackup', { time: lastBackup }),
        };
      case 'backedUp':
        return {
          title: t('backup.backedUp'),
          detail: joinDetails([lastBackup, phone ? formatPhone(phone) : t('account.google')]),
        };
    }
  }
  return { ...ICONS[status], ...describeStatus() };
}
