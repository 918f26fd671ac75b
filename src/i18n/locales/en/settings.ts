export const settings = {
  preferences: 'Preferences',
  language: 'Language',
  thisPhone: 'This phone',
  everythingSent: 'Everything is sent',
  unsent_one: '{{count}} item still to send',
  unsent_other: '{{count}} items still to send',
  version: 'Nitida {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: "You won't get new tasks on this phone until you sign in again.",
    unsentWarning_one:
      "{{count}} item hasn't been sent yet. It stays on this phone and is sent only when you sign in here again.",
    unsentWarning_other:
      "{{count}} items haven't been sent yet. They stay on this phone and are sent only when you sign in here again.",
  },
};
