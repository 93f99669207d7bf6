import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BotIntroduction } from './BotIntroduction';
import { BotStatusCard } from './BotStatusCard';
import { OpenChatButton } from './OpenChatButton';
import type { BotRefreshQuery } from '../../hooks/botQueries';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';

/** The phone holds no debts. It says that none are waiting only after the server has answered. */
export function NoBotDebtsView({ refreshQuery }: { refreshQuery: BotRefreshQuery }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const hasAnswer = refreshQuery.data !== undefined && refreshQuery.error === null;
  return (
    <ScrollBody>
      <BotStatusCard refreshQuery={refreshQuery} />
      {refreshQuery.isFetching ? (
        <View className="-m-4 grow">
          <Skeleton />
        </View>
      ) : (
        <View className="grow justify-center py-2">
          <BotIntroduction
            icon={isShortScreen ? undefined : 'chatbubbles'}
            title={t(hasAnswer ? 'bot.emptyTitle' : 'bot.heading')}
          />
        </View>
      )}
      <OpenChatButton />
    </ScrollBody>
  );
}
