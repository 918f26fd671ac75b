export const common = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  done: 'Fertig',
  retry: 'Erneut versuchen',
  add: 'Hinzufügen',
  delete: 'Löschen',
  loading: 'Wird geladen',
  settings: 'Einstellungen',
  today: 'Heute',
  tomorrow: 'Morgen',
  yesterday: 'Gestern',
  hourUnit: 'Std.',
  minuteUnit: 'Min.',
  countOfTotal: '{{current}} von {{total}}',
  tabs: {
    today: 'Heute',
    upcoming: 'Demnächst',
    done: 'Erledigt',
    withBadge: '{{tab}}, {{total}} anzunehmen',
  },
  screenError: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Deine gespeicherte Arbeit ist sicher. Öffne diese Seite noch einmal.',
  },
  launchError: {
    title: 'Nitida konnte nicht starten',
    message:
      'Deine gespeicherte Arbeit konnte nicht gelesen werden. Entsperre dein Handy und versuche es erneut.',
  },
  saveFailed:
    'Speichern fehlgeschlagen. Gib Speicher auf deinem Handy frei und versuche es erneut.',
};
