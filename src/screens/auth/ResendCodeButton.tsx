import { useEffect, useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { getResendWaitSeconds } from './signInRules';

interface ResendCodeButtonProps {
  codeSentAt: number | null;
  isBusy: boolean;
  onPress: () => void;
}

export function ResendCodeButton({
  codeSentAt,
  isBusy,
  onPress,
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  // Read from the clock, because timers stop while the worker is in the mail app.
  const waitSeconds = getResendWaitSeconds(codeSentAt, Date.now());
  const isWaiting = waitSeconds > 0;
  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setInterval(forceRender, 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  const time = `0:${String(waitSeconds).padStart(2, '0')}`;
  return (
    <Button
      variant="text"
      label={isWaiting ? t('code.resendIn', { time }) : t('code.resend')}
      isDisabled={isWaiting}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
