import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CaptureFailure } from '../../hooks/usePhotoCapture';
import { useSiteLinks } from '../../hooks/useSiteLinks';
import { Banner } from '../ui';

interface CaptureFailureBannerProps {
  failure: CaptureFailure;
  /** Called when the worker leaves for the phone's settings. */
  onDismiss: () => void;
}

export function CaptureFailureBanner({
  failure: { reason, source },
  onDismiss,
}: CaptureFailureBannerProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { openAppSettings } = useSiteLinks();
  const message =
    reason === 'permission_denied' || reason === 'failed'
      ? t(`captureFailure.${reason}.${source}`)
      : t(`captureFailure.${reason}`);

  function openSettings(): void {
    onDismiss();
    openAppSettings();
  }

  return reason === 'permission_denied' ? (
    <Banner
      icon="camera-off-outline"
      message={message}
      action={{ label: t('common:settings'), onPress: openSettings }}
    />
  ) : (
    <Banner tone="error" icon="alert-circle-outline" message={message} />
  );
}
