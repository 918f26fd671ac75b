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
      camera:
        'Erlaube die Kamera in den Einstellungen deines Handys, um Fotos zu machen.',
      gallery:
        'Erlaube den Zugriff auf Fotos in den Einstellungen deines Handys, um die Galerie zu nutzen.',
    },
    failed: {
      camera: 'Die Kamera hat kein Foto geliefert. Versuch es noch einmal.',
      gallery: 'Die Galerie hat kein Foto geliefert. Versuch es noch einmal.',
    },
    camera_unavailable:
      'Die Kamera ist nicht verfügbar. Wähle ein Foto aus der Galerie.',
    storage_full:
      'Dein Handy ist voll, ein Foto wurde nicht gespeichert. Schaff Platz und versuch es noch einmal.',
    unreadable_image:
      'Ein Bild war nicht lesbar und wurde nicht hinzugefügt. Versuch ein anderes.',
    limit_reached: 'Fotos über dem Limit wurden nicht hinzugefügt.',
  },
};
