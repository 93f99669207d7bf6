import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import { BotDebtList } from '../../components/bot/BotDebtList';
import { BotLinkForm } from '../../components/bot/BotLinkForm';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useIsOffline } from '../../hooks/accountState';
import { useBotRefresh, useIsBotLinked, usePendingBotDebts } from '../../hooks/botQueries';
import type { StackScreenProps } from '../../navigation/routes';

export function BotScreen({ navigation }: StackScreenProps<'Bot'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const linkQuery = useIsBotLinked();
  const isLinked = linkQuery.data === true;
  const refreshQuery = useBotRefresh(isLinked);
  const pendingQuery = usePendingBotDebts();

  return (
    <Screen>
      <ScreenHeader
        title={t('bot.title')}
        onBack={navigation.goBack}
        actions={
          isLinked && (
            <IconButton
              icon="refresh"
              label={t('bot.checkAgain')}
              isDisabled={isOffline || refreshQuery.isFetching}
              onPress={() => void refreshQuery.refetch()}
            />
          )
        }
      />
      {isLinked && (
        <QueryView query={pendingQuery}>
          {(pending) => <BotDebtList {...pending} refreshQuery={refreshQuery} />}
        </QueryView>
      )}
      {/* An unreadable token also shows the form, because a new link replaces it. */}
      {!isLinked && !linkQuery.isPending && (
        <BotLinkForm isRevoked={hasErrorCode(refreshQuery.error, 'invalid_bot_token')} />
      )}
    </Screen>
  );
}
