import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { Sheet } from '../components/ui/Sheet';
import { useOpenSheet } from '../components/ui/SheetProvider';

interface Confirmation {
  title: string;
  message?: string;
  /** A consequence that the merchant may not expect. */
  warning?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks in a sheet and resolves with true when the merchant confirms. */
export function useConfirm() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  return async function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    const { title, message, warning, confirmLabel, cancelLabel, isDestructive } = confirmation;
    const isConfirmed = await openSheet<boolean>((close) => (
      <Sheet title={title} message={message}>
        {warning !== undefined && <Notice message={warning} />}
        <Button
          label={confirmLabel}
          tone={isDestructive ? 'negative' : undefined}
          onPress={() => close(true)}
        />
        <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={close} />
      </Sheet>
    ));
    return isConfirmed === true;
  };
}
