import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreProgress } from './RestoreProgress';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface Props {
  outcome: Promise<unknown>;
  onClose: () => void;
}

/** Closes when the restore ends. Closing it earlier leaves the restore running. */
export function RestoreProgressSheet({ outcome, onClose }: Props) {
  const { t } = useTranslation();

  useEffect(() => {
    void Promise.allSettled([outcome]).then(() => onClose());
  }, [outcome, onClose]);

  return (
    <Sheet title={t('restore.running')} message={t('restore.runningMessage')}>
      <RestoreProgress />
      <Button label={t('restore.keepSelling')} onPress={onClose} />
    </Sheet>
  );
}
