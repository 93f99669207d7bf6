import { useTranslation } from 'react-i18next';

import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { EmptyView } from '../ui/EmptyView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ title, message, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.appName')} />
      <EmptyView icon="alert-circle" tone="negative" title={title} message={message} />
      <BottomBar>
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </BottomBar>
    </Screen>
  );
}
