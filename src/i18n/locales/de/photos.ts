export const photos = {
  title: 'Fotos',
  kind: {
    before: 'Vorher',
    after: 'Nachher',
    report: 'Problem',
  },
  photoLabel: {
    before: 'Vorher-Foto {{number}}',
    after: 'Nachher-Foto {{number}}',
    report: 'Problemfoto {{number}}',
  },
  addFirst: {
    before: 'Vorher-Foto hinzufügen',
    after: 'Nachher-Foto hinzufügen',
  },
  hint: {
    before: 'Zeig die Räume, wie du sie vorgefunden hast.',
    after: 'Zeig die Räume, wie du sie hinterlässt.',
  },
  source: {
    camera: 'Foto machen',
    gallery: 'Galerie',
  },
  addPhotos: 'Fotos hinzufügen',
  viewAll: 'Alle ansehen',
  morePhotos: '{{total}} weitere Fotos',
  noPhotos: 'Keine Fotos',
  acceptFirst: 'Nimm die Aufgabe an, um Fotos hinzuzufügen.',
  readOnly:
    'Diese Aufgabe ist erledigt. Die Fotos lassen sich nicht mehr ändern.',
  offline: 'Offline – Fotos bleiben auf dem Handy und werden später gesendet',
  limitReached:
    'Mehr als {{limit}} Fotos gehen nicht. Lösche eins, um ein neues hinzuzufügen.',
  failedRetry: 'Fehler · Erneut',
  notLoaded: 'Foto konnte nicht geladen werden',
  notLoadedMessage:
    'Dieses Foto ist noch nicht auf deinem Handy. Es wird geladen, sobald du online bist.',
  previous: 'Vorheriges Foto',
  next: 'Nächstes Foto',
  deletePhoto: 'Foto löschen',
  deleteMessage: 'Das lässt sich nicht rückgängig machen.',
  referenceTitle: 'So soll es aussehen',
  referenceLabel: 'Beispielfoto: {{item}}',
  captureFailure: {
    permission_denied: {
      camera: 'Erlaube in den Handy-Einstellungen den Zugriff auf die Kamera.',
      gallery:
        'Erlaube in den Handy-Einstellungen den Zugriff auf deine Fotos.',
    },
    failed: {
      camera: 'Das Foto hat nicht geklappt. Versuche es erneut.',
      gallery:
        'Das Foto ließ sich nicht aus der Galerie holen. Versuche es erneut.',
    },
    camera_unavailable:
      'Die Kamera ist nicht verfügbar. Wähle ein Foto aus der Galerie.',
    storage_full:
      'Dein Handy ist voll, ein Foto wurde nicht gespeichert. Gib Speicher frei und versuche es erneut.',
    unreadable_image:
      'Ein Foto war nicht lesbar und wurde nicht hinzugefügt. Nimm ein anderes.',
    limit_reached: 'Fotos über dem Limit wurden nicht hinzugefügt.',
  },
};
