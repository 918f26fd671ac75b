import { Platform } from 'react-native';
import { createMockState } from './mockState';

const STATUS_DENIED = 1;
const STATUS_AVAILABLE = 2;

export const fetchState = createMockState(() => ({
  isRefreshEnabled: true,
  schedule: null as any,
  headlessTask: null as any,
  finishedTaskIds: [] as string[],
}));

async function getStatus() {
  const isDenied = Platform.OS === 'ios' && !fetchState.isRefreshEnabled;
  return isDenied ? STATUS_DENIED : STATUS_AVAILABLE;
}

export default {
  NETWORK_TYPE_ANY: 1,
  STATUS_AVAILABLE,
  status: getStatus,
  async configure(config, onEvent, onTimeout) {
    const status = await getStatus();
    if (status !== STATUS_AVAILABLE) {
      throw new Error(String(status));
    }
    fetchState.schedule = { config, onEvent, onTimeout };
    return status;
  },
  async stop() {
    fetchState.schedule = null;
    return true;
  },
  registerHeadlessTask: task => (fetchState.headlessTask = task),
  finish: taskId => fetchState.finishedTaskIds.push(taskId),
};
