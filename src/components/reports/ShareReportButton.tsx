import { useTranslation } from 'react-i18next';

import type { Report } from '../../domain/reports/report';
import { useBusinessProfile } from '../../hooks/businessProfileQueries';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../providers/runtime';
import { formatReportText } from '../../services/reports/formatReportText';
import { IconButton } from '../ui/IconButton';

export function ShareReportButton({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { sharing } = useRuntime();
  const { data: profile } = useBusinessProfile();
  const { run: shareReport } = useAction(() =>
    sharing.shareText(formatReportText(t, report, profile?.name ?? null)),
  );

  return <IconButton icon="share-outline" label={t('reports.share')} onPress={shareReport} />;
}
