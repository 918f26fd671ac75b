import { useRef, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import type { ReportFields } from '../../sync/reports/reportDrafts';

interface ReportErrors {
  isCategoryMissing: boolean;
  isDescriptionMissing: boolean;
}

export interface ReportForm {
  fields: ReportFields;
  /** All false until the first submission. */
  errors: ReportErrors;
  hasSaveFailed: boolean;
  isSubmitting: boolean;
  changeFields: (changes: Partial<ReportFields>) => void;
  /** Resolves the queued report's id, or null when it was not queued. Never rejects. */
  submitForm: () => Promise<string | null>;
  /** Resolves whether the draft was removed. Never rejects. */
  discardForm: () => Promise<boolean>;
}

/** "Other" tells the coordinator nothing without a description. */
function validateFields({ category, description }: ReportFields): ReportErrors {
  return {
    isCategoryMissing: category === null,
    isDescriptionMissing: category === 'other' && description.trim() === '',
  };
}

/** Holds the fields in state, so that typing never waits for storage, and saves each change as a draft. */
export function useReportForm(taskId: string): ReportForm {
  const { drafts, cache, queue } = useSession();
  const [fields, setFields] = useState<ReportFields>(() => {
    const draft = drafts.getState()[taskId];
    return {
      category: draft?.category ?? null,
      description: draft?.description ?? '',
      urgent: draft?.urgent ?? false,
    };
  });
  // Read once, because the task may leave the list while the form is open.
  const [propertyName] = useState(
    () =>
      cache.findTask(taskId)?.property.name ??
      queue.getState().actions.find(action => action.taskId === taskId)
        ?.propertyName ??
      '',
  );
  const [isValidated, setIsValidated] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap or keystroke can arrive before the render that disables the form.
  const isLocked = useRef(false);
  const { isCategoryMissing, isDescriptionMissing } = validateFields(fields);

  async function trackWrite(write: Promise<void>): Promise<boolean> {
    const isSaved = await write.then(
      () => true,
      () => false,
    );
    setHasSaveFailed(!isSaved);
    return isSaved;
  }

  async function submitForm(): Promise<string | null> {
    const { category } = fields;
    setIsValidated(true);
    if (isLocked.current || category === null || isDescriptionMissing) {
      return null;
    }
    isLocked.current = true;
    setIsSubmitting(true);
    const isSaved = await trackWrite(drafts.saveFields(taskId, fields));
    const reportId = drafts.getState()[taskId]?.id ?? null;
    const isQueued =
      isSaved &&
      (await trackWrite(
        drafts.submitReport(taskId, propertyName, { ...fields, category }),
      ));
    isLocked.current = isQueued;
    setIsSubmitting(isQueued);
    return isQueued ? reportId : null;
  }

  return {
    fields,
    errors: {
      isCategoryMissing: isValidated && isCategoryMissing,
      isDescriptionMissing: isValidated && isDescriptionMissing,
    },
    hasSaveFailed,
    isSubmitting,
    submitForm,
    discardForm: () => trackWrite(drafts.discardDraft(taskId)),

    changeFields(changes) {
      if (!isLocked.current) {
        const nextFields = { ...fields, ...changes };
        setFields(nextFields);
        void trackWrite(drafts.saveFields(taskId, nextFields));
      }
    },
  };
}
