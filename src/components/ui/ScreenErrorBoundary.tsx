import { useNavigation } from '@react-navigation/native';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { StateMessage } from './StateMessage';

function ScreenError({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={navigation.canGoBack() ? <ScreenHeader /> : null}>
      <StateMessage
        isFullHeight
        icon="alert-circle-outline"
        tone="error"
        title={t('screenError.title')}
        message={t('screenError.message')}
      >
        <Button label={t('retry')} icon="refresh" onPress={onRetry} />
      </StateMessage>
    </Screen>
  );
}

interface ScreenErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ScreenErrorBoundaryState {
  hasError: boolean;
}

/** Confines a render error to its screen, so that the rest of the app stays usable. */
export class ScreenErrorBoundary extends Component<
  ScreenErrorBoundaryProps,
  ScreenErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ScreenErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <ScreenError onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
