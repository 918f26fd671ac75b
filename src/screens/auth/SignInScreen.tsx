import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  AppText,
  Banner,
  Button,
  FieldError,
  Icon,
  LogoMark,
  Screen,
  TextField,
  Touchable,
} from '../../components/ui';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppNavigation } from '../../navigation/hooks';
import { createStyleHook } from '../../theme';
import { LanguagePicker } from '../settings/LanguagePicker';
import { isPlausibleEmail } from './signInRules';
import { useSignInRequest } from './useSignInRequest';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const account = useStore(runtime.account);
  const [email, setEmail] = useState(account.email);
  const { isPending, failure, setFailure, runRequest } = useSignInRequest();
  // A worker who went back from the code step may hold a code that still works.
  const mayHaveCode =
    failure === 'rateLimited' && email.trim().toLowerCase() === account.email;

  const isEmailRejected =
    failure === 'invalidEmail' || failure === 'accountNotFound';

  function sendCode(): void {
    if (!isPlausibleEmail(email)) {
      setFailure('invalidEmail');
      return;
    }
    void runRequest(async () => {
      await runtime.requestCode(email);
      navigation.navigate('SignInCode');
    });
  }

  return (
    <Screen
      header={null}
      scrollViewProps={{ contentContainerStyle: styles.content }}
    >
      <LogoMark />
      <View style={styles.group}>
        <AppText role="heading" variant="display">
          {t('email.title')}
        </AppText>
        <AppText color="textSecondary">{t('email.instructions')}</AppText>
      </View>
      {account.isSessionExpired && (
        <Banner icon="lock-clock" message={t('email.sessionExpired')} />
      )}
      <View style={styles.group}>
        <TextField
          label={t('email.label')}
          icon="email-outline"
          value={email}
          error={isEmailRejected ? t(`failures.${failure}`) : undefined}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={sendCode}
          onChangeText={text => {
            setEmail(text);
            setFailure(null);
          }}
        />
        {failure && !isEmailRejected && (
          <FieldError message={t(`failures.${failure}`)} />
        )}
        <Button label={t('email.send')} isBusy={isPending} onPress={sendCode} />
        {mayHaveCode && (
          <Button
            label={t('email.haveCode')}
            variant="tonal"
            onPress={() => navigation.navigate('SignInCode')}
          />
        )}
      </View>
      <View style={styles.language}>
        <LanguagePicker
          renderTrigger={(languageName, openPicker) => (
            <Touchable
              disabled={!openPicker}
              onPress={openPicker}
              style={styles.languageButton}
            >
              <Icon name="translate" size="md" color="primary" />
              <AppText variant="bodyStrong" color="primary">
                {languageName}
              </AppText>
            </Touchable>
          )}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing, sizes, isCompact }) => ({
  content: {
    gap: isCompact ? spacing.lg : spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingTop: isCompact ? spacing.xl : spacing.xxl + spacing.xl,
  },
  group: { gap: spacing.md },
  language: { marginTop: 'auto', alignSelf: 'center' },
  languageButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
  },
}));
