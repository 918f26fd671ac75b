import type { ReactElement } from 'react';
import { openApp } from '../../standIns/device';
import { Card, CopyButton, EntryList } from './controls';
import { formatTime } from './formatTime';
import { usePanel } from './PanelContext';

const TASK_ID_PATTERN = /\/tasks\/([0-9a-f-]{36})/;

export function InboxTab(): ReactElement {
  const { device, overview } = usePanel();

  function openTask(taskId: string): void {
    device.setState({ pendingUrl: `nitida://tasks/${taskId}` });
    openApp(device);
  }

  const entries = overview.messages.map(message => {
    const { subject, recipients, receivedAt, text, signInCode } = message;
    const taskId = TASK_ID_PATTERN.exec(text)?.[1];
    return {
      title: subject,
      detail: `To ${recipients.join(', ')} · ${formatTime(receivedAt)}\n\n${text.trim()}`,
      actions: taskId ? (
        <button className="button" onClick={() => openTask(taskId)}>
          Open link on the phone
        </button>
      ) : (
        signInCode && <CopyButton text={signInCode} />
      ),
    };
  });

  return (
    <Card title="Sent by the server" icon="email-outline" isWide>
      <EntryList
        entries={entries}
        emptyText="Sign-in codes, task reminders and problem reports arrive here."
      />
    </Card>
  );
}
