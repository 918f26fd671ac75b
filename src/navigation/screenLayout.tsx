import type { ReactElement } from 'react';
import { ScreenErrorBoundary } from '../components/ui';
import { useServices } from '../context/RuntimeContext';

interface ScreenLayoutProps {
  children: ReactElement;
}

function ReportingErrorBoundary({ children }: ScreenLayoutProps): ReactElement {
  const { crashReports } = useServices();
  return (
    <ScreenErrorBoundary
      onError={error => crashReports.reportError(error, 'render_screen')}
    >
      {children}
    </ScreenErrorBoundary>
  );
}

export function renderScreenLayout({
  children,
}: ScreenLayoutProps): ReactElement {
  return <ReportingErrorBoundary>{children}</ReportingErrorBoundary>;
}
