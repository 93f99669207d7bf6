import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

export type OtherOwnerChoice = 'copy' | 'remove' | 'signOut';

export function OtherOwnerSheet({ onClose }: { onClose: (choice: OtherOwnerChoice) => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('restore.otherOwnerTitle')} message={t('restore.otherOwnerMessage')}>
      <Button icon="copy-outline" label={t('restore.copy')} onPress={() => onClose('copy')} />
      <Button
        variant="outline"
        tone="negative"
        icon="trash-outline"
        label={t('restore.removeOther')}
        onPress={() => onClose('remove')}
      />
      <Button variant="outline" label={t('account.signOut')} onPress={() => onClose('signOut')} />
    </Sheet>
  );
}
