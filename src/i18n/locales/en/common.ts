export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  retry: 'Retry',
  add: 'Add',
  delete: 'Delete',
  loading: 'Loading',
  settings: 'Settings',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  hourUnit: 'h',
  minuteUnit: 'min',
  countOfTotal: '{{current}} of {{total}}',
  tabs: {
    today: 'Today',
    upcoming: 'Upcoming',
    done: 'Done',
    withBadge: '{{tab}}, {{total}} to accept',
  },
  screenError: {
    title: 'Something went wrong',
    message: 'Your saved work is safe. Try opening this screen again.',
  },
  launchError: {
    title: "Nitida couldn't start",
    message:
      "Your saved work couldn't be read. Unlock your phone and try again.",
  },
  saveFailed: "Couldn't save. Free up space on your phone and try again.",
};
