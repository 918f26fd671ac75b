import { useRef, useState, type ReactElement, type RefAttributes } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useStore } from 'zustand';
import {
  Banner,
  Button,
  ConfirmDialog,
  FieldError,
  IconButton,
  ListGroup,
  Screen,
  ScreenHeader,
  SectionHeading,
  SwitchRow,
  TextField,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { MAX_REPORT_DESCRIPTION_LENGTH } from '../../domain/limits';
import { useHasReportDraft } from '../../hooks/useHasReportDraft';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { useAppNavigation } from '../../navigation/hooks';
import { CategoryPicker } from './CategoryPicker';
import { DraftPhotos } from './DraftPhotos';
import { useReportForm } from './useReportForm';

interface ReportFormViewProps {
  taskId: string;
  onQueued: (reportId: string, isUrgent: boolean) => void;
}

export function ReportFormView({
  taskId,
  onQueued,
}: ReportFormViewProps): ReactElement {
  const { t } = useTranslation(['reports', 'common', 'photos', 'sync']);
  const { drafts, tasks } = useSession();
  const navigation = useAppNavigation();
  const form = useReportForm(taskId);
  const capture = usePhotoCapture(source => drafts.addPhotos(taskId, source));
  const hasDraft = useHasReportDraft(taskId);
  const isListed = useStore(tasks, state => state.tasksById.has(taskId));
  const [isDiscarding, setIsDiscarding] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const scrollViewProps: ScrollViewProps & RefAttributes<ScrollView> = {
    ref: scrollView,
  };
  const { fields, errors, changeFields } = form;

  async function sendReport(): Promise<void> {
    const reportId = await form.submitForm();
    if (reportId !== null) {
      onQueued(reportId, fields.urgent);
    } else if (fields.category === null) {
      scrollView.current?.scrollTo({ y: 0 });
    } else {
      scrollView.current?.scrollToEnd();
    }
  }

  async function discardDraft(): Promise<void> {
    setIsDiscarding(false);
    if (await form.discardForm()) {
      navigation.goBack();
    }
  }

  const header = (
    <ScreenHeader
      title={t('title')}
      trailing={
        hasDraft && (
          <IconButton
            icon="trash-can-outline"
            label={t('discardDraft')}
            isDisabled={form.isSubmitting}
            onPress={() => setIsDiscarding(true)}
          />
        )
      }
    />
  );
  const footer = (
    <>
      {form.hasSaveFailed && <FieldError message={t('common:saveFailed')} />}
      <Button
        label={t('send')}
        isBusy={form.isSubmitting}
        isDisabled={capture.activeSource !== null}
        onPress={() => void sendReport()}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollViewProps={scrollViewProps}>
      {!isListed && (
        <Banner icon="calendar-remove-outline" message={t('taskRemoved')} />
      )}
      <SectionHeading title={t('categoryLabel')} />
      {errors.isCategoryMissing && <FieldError message={t('chooseCategory')} />}
      <CategoryPicker
        value={fields.category}
        onChange={category => changeFields({ category })}
      />
      <SectionHeading title={t('descriptionLabel')} />
      <TextField
        isLabelHidden
        label={t('descriptionLabel')}
        placeholder={t('descriptionPlaceholder')}
        multiline
        maxLength={MAX_REPORT_DESCRIPTION_LENGTH}
        value={fields.description}
        onChangeText={description => changeFields({ description })}
        error={errors.isDescriptionMissing ? t('describeOther') : undefined}
      />
      <SectionHeading title={t('photos:title')} />
      <DraftPhotos taskId={taskId} capture={capture} />
      <ListGroup>
        <SwitchRow
          icon="alert-outline"
          label={t('urgentLabel')}
          value={fields.urgent}
          onValueChange={urgent => changeFields({ urgent })}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isDiscarding}
        title={t('sync:discardReportTitle')}
        message={t('sync:discardMessage')}
        confirmLabel={t('sync:discard')}
        isDestructive
        onConfirm={() => void discardDraft()}
        onCancel={() => setIsDiscarding(false)}
      />
    </Screen>
  );
}
