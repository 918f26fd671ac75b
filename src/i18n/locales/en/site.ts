export const site = {
  openAccess: 'Open access',
  directions: 'Directions',
  map: 'Map around {{property}}',
  noMapsApp: 'No maps app found. Install one to get directions.',
  settingsFailed:
    "Couldn't open the phone's settings. Open them from the home screen.",
  access: {
    title: 'Access',
    code: 'Access code',
    availableUntil: 'Available until {{time}}',
    showAgain: 'Show again',
    checkAgain: 'Check again',
    allowLocation: 'Allow location',
    turnOnLocation: 'Turn on location',
    acceptTask: 'Accept task',
    reportProblem: 'Report a problem',
    checking: {
      title: 'Checking your location…',
      message: 'The code is shown only at the property.',
    },
    hidden: {
      title: 'Access details hidden',
      message: 'They are hidden whenever you leave the app.',
    },
    refusals: {
      too_far: {
        title: '{{distance}} away',
        message: 'Move within {{radius}} m of the property',
      },
      denied: {
        title: 'Location needed to show access details',
        message: 'It is checked only when you open this panel.',
      },
      blocked: {
        title: 'Location needed to show access details',
        message: "Allow location for Nitida in your phone's settings.",
      },
      approximate_only: {
        title: 'Precise location needed',
        message:
          "Turn on precise location for Nitida in your phone's settings.",
      },
      location_off: {
        title: 'Location is turned off',
        message: 'Turn it on to show that you are at the property.',
      },
      imprecise: {
        title: "Your location isn't exact enough",
        message: 'Step outside or near a window, then check again.',
      },
      timeout: {
        title: "Couldn't find your location",
        message: 'Go where you can see the sky, then check again.',
      },
      not_accepted: {
        title: 'Accept the task first',
        message: 'Then you can see the access code at the property.',
      },
      no_secret: {
        title: 'No access code on file',
        message: 'Read the check-in instructions, or tell your coordinator.',
      },
      unreachable: {
        title: "Couldn't get the access details",
        message:
          'They need a connection. Move to where you have signal and try again.',
      },
      expired: {
        title: 'Access details expired',
        message: 'Check your location again to see them.',
      },
      completed: {
        title: 'This task is completed',
        message:
          'The access code is no longer available. To get back in, contact your coordinator.',
      },
      removed: {
        title: 'This task is no longer on your list',
        message: 'If you still need to get in, contact your coordinator.',
      },
    },
  },
  wifi: {
    automatic: 'Automatic Wi-Fi',
    network: 'Wi-Fi network',
    password: 'Password',
    noPassword: 'None needed',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    join: 'Join',
    joined: 'Connected',
    joinFailed: "Couldn't join Wi-Fi",
    joinByHand:
      "Try again once you are inside, or pick this network in your phone's settings.",
  },
  calendar: {
    title: 'Calendar',
    choose: 'Choose',
    choiceHint: 'The tasks you add go into this calendar.',
    add: 'Add to calendar',
    isAdded: 'In calendar',
    eventTitle: 'Cleaning – {{property}}',
    outcomes: {
      added: 'Added to your calendar',
      updated: 'Calendar event updated',
      denied: 'Allow calendar access to add your tasks.',
      no_calendar: 'No calendar to add to. Set one up in your calendar app.',
      failed: "Couldn't use your calendar. Try again.",
    },
  },
};
