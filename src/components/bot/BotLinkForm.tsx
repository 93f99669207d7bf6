import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BotIntroduction } from './BotIntroduction';
import { OpenChatButton } from './OpenChatButton';
import { parseLinkCode } from '../../domain/bot/linkCode';
import { useInlineAction } from '../../hooks/useInlineAction';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useRuntime } from '../../providers/runtime';
import { linkBot } from '../../services/bot/link';
import { AppText } from '../ui/AppText';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { TextField } from '../ui/TextField';

/** The bot takes this command in every language. */
const LINK_COMMAND = 'link';

export function BotLinkForm({ isRevoked }: { isRevoked: boolean }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isShortScreen = useIsShortScreen();
  const [codeText, setCodeText] = useState('');
  const link = useInlineAction<void>(() => linkBot(runtime, codeText));

  function changeCode(text: string) {
    // WhatsApp copies only whole messages.
    setCodeText(parseLinkCode(text) ?? text);
    link.setErrorMessage(undefined);
  }

  return (
    <>
      <ScrollBody>
        {isRevoked && <Notice icon="unlink" message={t('apiErrors.invalid_bot_token')} />}
        <View className="grow justify-center py-2">
          <BotIntroduction
            icon={isShortScreen || isRevoked ? undefined : 'logo-whatsapp'}
            title={t('bot.heading')}
          />
        </View>
        <Card className="gap-2 p-3.5">
          <AppText variant="small" weight="semibold">
            {t('bot.requestStep', { command: LINK_COMMAND })}
          </AppText>
          <OpenChatButton draftText={LINK_COMMAND} />
        </Card>
        <Card className="gap-2 p-3.5">
          <AppText variant="small" weight="semibold">
            {t('bot.codeStep')}
          </AppText>
          <TextField
            label={t('bot.codeLabel')}
            isLabelHidden
            placeholder={t('bot.codeLabel')}
            icon="key-outline"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            value={codeText}
            onChangeText={changeCode}
            onSubmitEditing={() => link.run()}
            errorMessage={link.errorMessage}
          />
        </Card>
      </ScrollBody>
      <BottomBar>
        <Button icon="link" label={t('bot.link')} isBusy={link.isRunning} onPress={link.run} />
      </BottomBar>
    </>
  );
}
