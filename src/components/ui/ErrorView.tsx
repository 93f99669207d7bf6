import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyView } from './EmptyView';

export function ErrorView({ message, onRetry }: { message: string; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="alert-circle"
      tone="negative"
      title={t('errors.loadFailedTitle')}
      message={message}
    >
      <Button variant="outline" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyView>
  );
}
