import { useEffect, useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../components/ui';
import { createStyleHook } from '../../theme';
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
  const styles = useStyles();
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

  if (isWaiting) {
    const time = `0:${String(waitSeconds).padStart(2, '0')}`;
    return (
      <AppText
        variant="small"
        color="textMuted"
        isCentered
        style={styles.countdown}
      >
        {t('code.resendIn', { time })}
      </AppText>
    );
  }
  return (
    <Button
      variant="text"
      label={t('code.resend')}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  countdown: { paddingVertical: spacing.lg },
}));
