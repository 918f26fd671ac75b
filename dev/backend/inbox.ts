import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './ports';

const SIGN_IN_CODE_PATTERN = /(?<![\w/-])\d{6}(?![\w-])/;

export interface InboxMessage {
  recipients: string[];
  subject: string;
  text: string;
  signInCode: string | null;
  /** ISO 8601. */
  receivedAt: string;
}

export interface Inbox {
  port: number;
  /** Newest first. */
  listMessages(recipient?: string): InboxMessage[];
  /**
   * The newest code sent to `recipient`. POST /auth/code answers only after
   * delivery, so the code is here once that request has succeeded.
   */
  findSignInCode(recipient: string): string | null;
  clearMessages(): void;
  stop(): Promise<void>;
}

/** An SMTP server that keeps every message in memory and delivers none. */
export async function startInbox(): Promise<Inbox> {
  let messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.unshift({
          recipients: session.envelope.rcptTo.map(({ address }) =>
            address.toLowerCase(),
          ),
          subject,
          text,
          signInCode: SIGN_IN_CODE_PATTERN.exec(text)?.[0] ?? null,
          receivedAt: new Date().toISOString(),
        });
        callback();
      }, callback);
    },
  });
  // A sender that is stopped in the middle of a message resets its connection.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');

  function listMessages(recipient?: string): InboxMessage[] {
    return messages.filter(
      ({ recipients }) =>
        !recipient || recipients.includes(recipient.toLowerCase()),
    );
  }

  return {
    port: (smtpServer.server.address() as AddressInfo).port,
    listMessages,
    findSignInCode: recipient =>
      listMessages(recipient).find(({ signInCode }) => signInCode)
        ?.signInCode ?? null,
    clearMessages() {
      messages = [];
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
