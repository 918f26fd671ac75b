import { useEffect, useState, type ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Button, FieldError, Screen } from '../../components/ui';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/hooks';
import { createErrorHandler } from '../../sync/errorReporting';
import { createStyleHook } from '../../theme';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { CODE_LENGTH } from './signInRules';
import { useSignInRequest } from './useSignInRequest';

/** Trans parses its values as markup, so the address is passed as a prop. */
function EmailAddress({ email }: { email: string }): ReactElement {
  return <AppText variant="bodyStrong">{email}</AppText>;
}

export function SignInCodeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const { showToast } = useToast();
  const { email, codeSentAt } = useStore(runtime.account);
  const [code, setCode] = useState('');
  const verification = useSignInRequest();
  const resend = useSignInRequest();
  const failure = verification.failure ?? resend.failure;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const { crashReports } = runtime.services;
        runtime
          .leaveCodeStep()
          .catch(createErrorHandler(crashReports, 'leave_code_step'));
      }),
    [navigation, runtime],
  );

  function verifyCode(completeCode: string): void {
    void verification.runRequest(() => runtime.verifyCode(completeCode));
  }

  function changeCode(nextCode: string): void {
    if (nextCode === code || verification.isPending) {
      return;
    }
    setCode(nextCode);
    verification.setFailure(null);
    resend.setFailure(null);
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  function resendCode(): void {
    verification.setFailure(null);
    void resend.runRequest(async () => {
      await runtime.requestCode(email);
      setCode('');
      showToast({ message: t('code.resent'), icon: 'email-check-outline' });
    });
  }

  return (
    <Screen scrollViewProps={{ contentContainerStyle: styles.content }}>
      <View style={styles.group}>
        <AppText role="heading" variant="display">
          {t('code.title')}
        </AppText>
        <AppText color="textSecondary">
          <Trans
            t={t}
            i18nKey="code.instructions"
            components={{ email: <EmailAddress email={email} /> }}
          />
        </AppText>
      </View>
      <View style={styles.group}>
        <CodeInput
          label={t('code.label')}
          code={code}
          isInvalid={failure === 'invalidCode' || failure === 'tooManyAttempts'}
          onChange={changeCode}
        />
        {failure && <FieldError message={t(`failures.${failure}`)} />}
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('code.signIn')}
          isDisabled={code.length < CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={() => verifyCode(code)}
        />
        <ResendCodeButton
          codeSentAt={codeSentAt}
          isBusy={resend.isPending}
          onPress={resendCode}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing, isCompact }) => ({
  content: {
    gap: isCompact ? spacing.lg : spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingTop: isCompact ? 0 : spacing.xl,
  },
  group: { gap: spacing.md },
  buttons: { gap: spacing.xs },
}));
