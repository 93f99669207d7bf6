import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/accountState';
import type { BotRefreshQuery } from '../../hooks/botQueries';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatters } from '../../hooks/useFormatters';
import { translateError } from '../../i18n/errorMessages';
import { useRuntime } from '../../providers/runtime';
import { unlinkBot } from '../../services/bot/link';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';

/** The link, the time of the last check, and why the list may be out of date. */
export function BotStatusCard({ refreshQuery }: { refreshQuery: BotRefreshQuery }) {
  const { data: checkedAt, error, isFetching, refetch } = refreshQuery;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirm();
  const { formatTime } = useFormatters();

  const { run: confirmUnlink } = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('bot.unlinkTitle'),
      message: t('bot.unlinkMessage'),
      confirmLabel: t('bot.unlink'),
    });
    if (isConfirmed) await unlinkBot(runtime);
  });

  function describeCheck() {
    if (isFetching) return t('bot.checking');
    return checkedAt ? t('bot.checkedAt', { time: formatTime(checkedAt) }) : undefined;
  }

  return (
    <>
      <Card>
        <ListRow
          leading={<IconTile icon="logo-whatsapp" tone="positive" />}
          title={t('bot.linked')}
          subtitle={describeCheck()}
          trailing={<TextButton label={t('bot.unlink')} onPress={confirmUnlink} />}
        />
      </Card>
      {isOffline && <Notice icon="cloud-offline" message={t('apiErrors.offline')} />}
      {error && !isOffline && !isFetching && (
        <>
          <Notice icon="alert-circle" tone="negative" message={translateError(t, error)} />
          <Button
            variant="outline"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => void refetch()}
          />
        </>
      )}
    </>
  );
}
