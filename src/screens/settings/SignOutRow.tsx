import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, ListRow } from '../../components/ui';
import { useRuntime } from '../../context/RuntimeContext';

export function SignOutRow({
  unsentCount,
}: {
  unsentCount: number;
}): ReactElement {
  const { t } = useTranslation('settings');
  const runtime = useRuntime();
  const [step, setStep] = useState<'idle' | 'confirming' | 'signing_out'>(
    'idle',
  );
  return (
    <>
      <ListRow
        icon="logout"
        iconColor="error"
        label={t('signOut.action')}
        labelColor="error"
        hasChevron={false}
        isBusy={step === 'signing_out'}
        onPress={() => setStep('confirming')}
      />
      <ConfirmDialog
        isVisible={step === 'confirming'}
        isDestructive
        title={t('signOut.title')}
        message={
          unsentCount > 0
            ? t('signOut.unsentWarning', { count: unsentCount })
            : t('signOut.message')
        }
        confirmLabel={t('signOut.action')}
        onCancel={() => setStep('idle')}
        onConfirm={() => {
          setStep('signing_out');
          void runtime.signOut();
        }}
      />
    </>
  );
}
