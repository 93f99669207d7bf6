import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from './FailureScreen';

export function RenderFailureView({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('errors.renderFailedTitle')}
      message={t('errors.renderFailedMessage')}
      onRetry={resetErrorBoundary}
    />
  );
}
