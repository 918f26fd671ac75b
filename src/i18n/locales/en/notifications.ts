export const notifications = {
  channelName: 'Tasks',
  single: {
    assigned: 'New task: {{propertyName}}',
    rescheduled: 'New time: {{propertyName}}',
    updated: 'Task updated: {{propertyName}}',
    cancelled: 'Task cancelled: {{propertyName}}',
    reassigned: 'Task reassigned: {{propertyName}}',
  },
  batch: {
    assigned: '{{total}} new tasks',
    rescheduled: '{{total}} tasks have a new time',
    updated: '{{total}} tasks updated',
    cancelled: '{{total}} tasks cancelled',
    reassigned: '{{total}} tasks reassigned',
  },
  service: {
    title: 'Ready for new tasks',
    body: 'Nitida stays on so that tasks reach you right away.',
    channelName: 'Background connection',
  },
  banner: {
    dismiss: 'Dismiss notification',
  },
  prompt: {
    title: 'Turn on notifications',
    reason: "So you don't miss a new task",
    dismiss: 'Not now',
  },
  settings: {
    notifications: 'Notifications',
    on: 'On',
    turnOn: 'Turn on',
    offHint: "Off. You won't hear about new tasks.",
    battery: 'Battery saving',
    turnOff: 'Turn off',
    batteryHint:
      'It can stop notifications. Choose Nitida in the list and allow it to run in the background.',
    openFailed:
      "Couldn't open the phone's settings. Open them from the home screen.",
  },
};
