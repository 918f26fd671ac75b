import * as z from 'zod';
import type { RecordFormat } from '../storage/recordStorage';

/** Whether the worker closed the card that asks for notification permission. */
export const PROMPT_DISMISSAL_FORMAT: RecordFormat<boolean> = {
  name: 'isNotificationPromptDismissed',
  version: 1,
  schema: z.boolean(),
  initialValue: false,
};
