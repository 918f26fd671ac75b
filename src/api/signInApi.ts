import type { Session } from './generated';
import { zSession } from './generated/zod.gen';
import { type HttpClient, zNoContent } from './httpClient';

export interface SignInApi {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
}

export function createSignInApi(http: HttpClient): SignInApi {
  return {
    requestCode: email =>
      http.sendRequest('POST', '/auth/code', zNoContent, { data: { email } }),
    verifyCode: (email, code) =>
      http.sendRequest('POST', '/auth/verify', zSession, {
        data: { email, code },
      }),
  };
}
