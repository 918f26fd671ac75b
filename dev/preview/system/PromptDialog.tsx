import type { ReactElement } from 'react';
import type { Device } from '../../standIns/device';
import type { Prompt } from '../../standIns/deviceState';
import { Icon, type IconName } from '../Icon';

const PROMPTS: Record<Prompt['subject'], [IconName, string]> = {
  location: ['map-marker-outline', 'Allow Nitida to use your location?'],
  camera: ['camera-outline', 'Allow Nitida to take pictures?'],
  calendar: ['calendar-outline', 'Allow Nitida to use your calendar?'],
  notifications: ['bell-outline', 'Allow Nitida to send notifications?'],
  wifi: ['wifi', 'Allow Nitida to join this Wi-Fi network?'],
};

interface PromptDialogProps {
  device: Device;
  subject: Prompt['subject'];
}

export function PromptDialog({
  device,
  subject,
}: PromptDialogProps): ReactElement {
  const [icon, question] = PROMPTS[subject];
  const answerPrompt = (isAllowed: boolean): void =>
    device.setState({ prompt: { subject, isAllowed } });

  return (
    <div className="system-overlay system-overlay-centered">
      <div className="system-prompt" role="alertdialog" aria-label={question}>
        <Icon name={icon} />
        <p>{question}</p>
        <button onClick={() => answerPrompt(true)}>Allow</button>
        <button onClick={() => answerPrompt(false)}>Don’t allow</button>
      </div>
    </div>
  );
}
