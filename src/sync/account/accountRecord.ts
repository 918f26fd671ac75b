import * as z from 'zod';
import { zWorker } from '../../api/generated/zod.gen';
import type { RecordFormat } from '../storage/recordStorage';

const zAccount = z.object({
  /** Null while signed out. */
  worker: zWorker.nullable(),
  /** The server time at which the stored token was issued. */
  tokenIssuedAt: z.number(),
  /** The address to prefill, or that the code was sent to. */
  email: z.string(),
  /** The phone time of the last code request. Null before the code step. */
  codeSentAt: z.number().nullable(),
  /** Whether the server ended the last session. */
  isSessionExpired: z.boolean(),
  /** Identifies this installation in the worker's pushDeviceIds. */
  deviceId: z.string().nullable(),
});

export type Account = z.infer<typeof zAccount>;

export const ACCOUNT_FORMAT: RecordFormat<Account> = {
  name: 'account',
  version: 1,
  schema: zAccount,
  initialValue: {
    worker: null,
    tokenIssuedAt: 0,
    email: '',
    codeSentAt: null,
    isSessionExpired: false,
    deviceId: null,
  },
};
