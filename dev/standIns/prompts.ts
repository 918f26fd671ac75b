import { waitForLatency, waitForState, type Device } from './device';
import type {
  PermissionName,
  PermissionStatus,
  Prompt,
  PromptAnswer,
} from './deviceState';

/** Shows an OS prompt, during which the app is inactive. Resolves whether it was allowed. */
export async function showPrompt(
  device: Device,
  subject: Prompt['subject'],
  answer: PromptAnswer,
): Promise<boolean> {
  if (device.getState().appStatus === 'active') {
    device.setState({ appStatus: 'inactive' });
  }
  let isAllowed = answer === 'allow';
  if (answer === 'ask') {
    device.setState({ prompt: { subject, isAllowed: null } });
    await waitForState(device, ({ prompt }) => prompt?.isAllowed !== null);
    isAllowed = device.getState().prompt?.isAllowed ?? false;
    device.setState({ prompt: null });
  } else {
    await waitForLatency(device);
  }
  if (device.getState().appStatus === 'inactive') {
    device.setState({ appStatus: 'active' });
  }
  return isAllowed;
}

export async function requestPermission(
  device: Device,
  name: PermissionName,
): Promise<PermissionStatus> {
  const field = `${name}Permission` as const;
  const state = device.getState();
  if (state[field] === 'undetermined') {
    const isAllowed = await showPrompt(device, name, state.permissionAnswer);
    device.setState({ [field]: isAllowed ? 'granted' : 'denied' });
  }
  return device.getState()[field];
}
