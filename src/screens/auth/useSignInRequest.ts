import { useRef, useState } from 'react';
import { ApiError, UnreachableError } from '../../api/errors';
import type { ErrorCode } from '../../api/generated';
import { useServices } from '../../context/RuntimeContext';
import type { auth } from '../../i18n/locales/en/auth';
import { createErrorHandler } from '../../sync/errorReporting';

export type SignInFailure = keyof typeof auth.failures;

const FAILURES_BY_CODE: Partial<Record<ErrorCode, SignInFailure>> = {
  account_not_found: 'accountNotFound',
  invalid_request: 'invalidEmail',
  invalid_code: 'invalidCode',
  too_many_attempts: 'tooManyAttempts',
  rate_limited: 'rateLimited',
  mail_not_sent: 'mailNotSent',
};

function classifyError(error: unknown): SignInFailure {
  if (error instanceof ApiError) {
    return FAILURES_BY_CODE[error.code] ?? 'serverError';
  }
  return error instanceof UnreachableError ? 'unreachable' : 'notSaved';
}

interface SignInRequest {
  isPending: boolean;
  failure: SignInFailure | null;
  setFailure: (failure: SignInFailure | null) => void;
  /** Does nothing while an earlier request is pending. Never rejects. */
  runRequest: (request: () => Promise<void>) => Promise<void>;
}

export function useSignInRequest(): SignInRequest {
  const { crashReports } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  // The keyboard's key and the button can both fire before the next render.
  const isPendingRef = useRef(false);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setFailure(null);
    try {
      await request();
    } catch (error) {
      createErrorHandler(crashReports, 'sign_in')(error);
      setFailure(classifyError(error));
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { isPending, failure, setFailure, runRequest };
}
