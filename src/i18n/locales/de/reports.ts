export const reports = {
  title: 'Problem melden',
  cardTitle: 'Gemeldete Probleme',
  categoryLabel: 'Worum geht es?',
  category: {
    damage: 'Schaden',
    needs_repair: 'Reparatur nötig',
    supplies_low: 'Vorrat knapp',
    left_by_guest: 'Fundsache',
    cannot_get_in: 'Komme nicht rein',
    other: 'Sonstiges',
  },
  chooseCategory: 'Wähle aus, worum es geht.',
  descriptionLabel: 'Beschreibung',
  descriptionPlaceholder: 'Was ist es, und in welchem Raum?',
  describeOther: 'Beschreibe das Problem in ein paar Worten.',
  urgentLabel: 'Dringend für den nächsten Gast',
  urgentChip: 'Dringend',
  send: 'An Einsatzleitung senden',
  discardDraft: 'Meldung verwerfen',
  taskRemoved:
    'Diese Aufgabe ist nicht mehr auf deiner Liste. Du kannst die Meldung trotzdem senden.',
  delivery: {
    sent: {
      title: 'Meldung gesendet',
      message: 'Danke. Die Einsatzleitung kann sie jetzt sehen.',
    },
    sending: {
      title: 'Meldung wird gesendet',
      message: 'Sie ist auf dem Handy gespeichert. Du musst hier nicht warten.',
    },
    offline: {
      title: 'Gespeichert, noch nicht gesendet',
      message: 'Deine Meldung wird gesendet, sobald du wieder online bist.',
    },
    failed: {
      title: 'Nicht alles wurde gesendet',
      message:
        'Die Meldung oder eins ihrer Fotos wurde abgelehnt. Öffne die Details, um es erneut zu versuchen.',
    },
  },
  callIfUrgent: 'Wenn es nicht warten kann, ruf die Einsatzleitung an.',
};
