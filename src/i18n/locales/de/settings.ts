export const settings = {
  preferences: 'Allgemein',
  language: 'Sprache',
  thisPhone: 'Dieses Handy',
  everythingSent: 'Alles gesendet',
  unsent_one: '{{count}} Eintrag noch zu senden',
  unsent_other: '{{count}} Einträge noch zu senden',
  version: 'Nitida {{version}}',
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Du bekommst auf diesem Handy erst wieder Aufgaben, wenn du dich erneut anmeldest.',
    unsentWarning_one:
      '{{count}} Eintrag wurde noch nicht gesendet. Er bleibt auf diesem Handy und wird erst gesendet, wenn du dich hier wieder anmeldest.',
    unsentWarning_other:
      '{{count}} Einträge wurden noch nicht gesendet. Sie bleiben auf diesem Handy und werden erst gesendet, wenn du dich hier wieder anmeldest.',
  },
};
