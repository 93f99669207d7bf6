import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

export type OtherOwnerChoice = 'copy' | 'remove' | 'signOut';

interface Props {
  hasRemoteOnlyAudio: boolean;
  onClose: (choice: OtherOwnerChoice) => void;
}

export function OtherOwnerSheet({ hasRemoteOnlyAudio, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('restore.otherOwnerTitle')} message={t('restore.otherOwnerMessage')}>
      {hasRemoteOnlyAudio && <Notice message={t('restore.copyAudioWarning')} />}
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
