import { useTranslation } from 'react-i18next';
import { useServices } from '../context/RuntimeContext';
import { useToast } from './useToast';

/** Returns the rejection handler for a storage write: it reports the error and tells the worker. */
export function useSaveErrorHandler(
  operation: string,
): (error: unknown) => void {
  const { t } = useTranslation();
  const { crashReports } = useServices();
  const { showToast } = useToast();
  return error => {
    crashReports.reportError(error, operation);
    showToast({ message: t('saveFailed'), icon: 'alert-circle-outline' });
  };
}
