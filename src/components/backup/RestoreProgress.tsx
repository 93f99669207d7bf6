import { useTranslation } from 'react-i18next';

import { useRestoreProgress } from '../../hooks/accountState';
import { Button } from '../ui/Button';
import { NumericText } from '../ui/NumericText';
import { ProgressBar } from '../ui/ProgressBar';

export function RestoreProgress() {
  const { t } = useTranslation();
  const restore = useRestoreProgress();
  if (restore === null) return <ProgressBar label={t('restore.running')} fraction={0} />;
  const { readCount, totalCount, cancel } = restore;

  return (
    <>
      <ProgressBar label={t('restore.running')} fraction={readCount / Math.max(totalCount, 1)} />
      <NumericText variant="small" color="secondary">
        {cancel ? t('restore.progress', { readCount, totalCount }) : t('restore.applying')}
      </NumericText>
      {cancel && <Button variant="outline" label={t('common.cancel')} onPress={cancel} />}
    </>
  );
}
