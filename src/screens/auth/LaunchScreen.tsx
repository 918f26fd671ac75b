import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, LogoMark, StateMessage } from '../../components/ui';
import { useRuntime } from '../../context/RuntimeContext';
import { createStyleHook, useTheme } from '../../theme';

/** Continues the native launch screen while the stored state loads. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.screen, styles.centered]}
    >
      <LogoMark size={sizes.iconCircle} />
    </View>
  );
}

export function LaunchErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const styles = useStyles();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryStart(): Promise<void> {
    setIsRetrying(true);
    await runtime.start();
    setIsRetrying(false);
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <StateMessage
          isFullHeight
          icon="alert-circle-outline"
          tone="error"
          title={t('launchError.title')}
          message={t('launchError.message')}
        >
          <Button
            label={t('retry')}
            icon="refresh"
            isBusy={isRetrying}
            onPress={() => void retryStart()}
          />
        </StateMessage>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  centered: { alignItems: 'center', justifyContent: 'center' },
  content: { flexGrow: 1, padding: spacing.lg },
}));
