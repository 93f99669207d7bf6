import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../domain/voiceNotes';
import { useAction } from '../../hooks/useAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useRuntime } from '../../providers/runtime';
import { useSetting } from '../../providers/SettingsProvider';
import { requestPhoneCode } from '../../services/account/signIn';
import { Button } from '../ui/Button';
import { NumericText } from '../ui/NumericText';

interface Props {
  phone: string;
  initialSeconds: number;
  onSent: () => void;
}

export function ResendCodeButton({ phone, initialSeconds, onSent }: Props) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const language = useSetting('language') ?? undefined;
  const { remainingSeconds, restartCountdown } = useCountdown(initialSeconds);
  const { run, isRunning } = useAction(async () => {
    restartCountdown(await requestPhoneCode(runtime, { phone, language }));
    onSent();
  });

  if (remainingSeconds === 0) {
    return <Button variant="outline" label={t('signIn.resend')} isBusy={isRunning} onPress={run} />;
  }
  return (
    <NumericText variant="small" weight="regular" color="secondary" className="text-center">
      {t('signIn.resendIn', { time: formatDuration(remainingSeconds * 1000) })}
    </NumericText>
  );
}
