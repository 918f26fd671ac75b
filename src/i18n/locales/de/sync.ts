export const sync = {
  title: 'Sendestatus',
  everythingSent: 'Alles gesendet',
  nothingElse: 'Sonst nichts zu senden',
  lastSync: 'Zuletzt geprüft: {{time}}',
  offline:
    'Offline – deine Arbeit ist auf dem Handy gespeichert und wird gesendet, sobald du online bist',
  stillOffline: 'Noch keine Verbindung. Wir versuchen es weiter.',
  unreadableWork:
    'Ein Teil der gespeicherten Arbeit war nicht lesbar und wurde nicht gesendet. Prüfe deine letzten Aufgaben und sag der Einsatzleitung Bescheid.',
  retryNow: 'Jetzt senden',
  details: 'Details',
  discard: 'Verwerfen',
  sending: 'Wird gesendet',
  sendState: {
    uploaded: 'Gesendet',
    pending: 'Wartet',
    failed: 'Nicht gesendet',
  },
  removedTask: 'Aufgabe nicht mehr auf deiner Liste',
  drafts: 'Angefangene Meldungen',
  change: {
    accept: 'Aufgabe angenommen',
    start: 'Aufgabe gestartet',
    complete: 'Aufgabe erledigt',
    tick_one: '{{count}} Punkt der Checkliste',
    tick_other: '{{count}} Punkte der Checkliste',
    delete_photo_one: '{{count}} Foto gelöscht',
    delete_photo_other: '{{count}} Fotos gelöscht',
  },
  photoCount: {
    before_one: '{{count}} Vorher-Foto',
    before_other: '{{count}} Vorher-Fotos',
    after_one: '{{count}} Nachher-Foto',
    after_other: '{{count}} Nachher-Fotos',
    report_one: '{{count}} Problemfoto',
    report_other: '{{count}} Problemfotos',
  },
  completionBlocked:
    'Wird gesendet, sobald du das fehlende Foto erneut sendest oder ersetzt.',
  photosFailed_one: 'Ein Foto wurde nicht gesendet',
  photosFailed_other: '{{count}} Fotos wurden nicht gesendet',
  reportFailed: 'Eine Meldung wurde nicht gesendet',
  deletePhotosTitle_one: 'Dieses Foto löschen?',
  deletePhotosTitle_other: '{{count}} Fotos löschen?',
  discardReportTitle: 'Diese Meldung verwerfen?',
  discardMessage:
    'Die Einsatzleitung bekommt das dann nicht. Das lässt sich nicht rückgängig machen.',
  captureInterrupted:
    'Die App wurde bei offener Kamera beendet, das Foto wurde nicht gespeichert. Bitte mach es noch einmal.',
  reason: {
    task_removed:
      'Die Aufgabe ist nicht mehr auf deiner Liste. Die Fotos bleiben hier und werden gesendet, falls du sie zurückbekommst.',
    task_not_accepted: 'Nimm die Aufgabe erneut an, um die Fotos zu senden.',
    task_completed:
      'Die Aufgabe ist schon erledigt. Fotos lassen sich nicht mehr hinzufügen.',
    report_failed: 'Zuerst muss die Meldung gesendet werden.',
    file_missing:
      'Das Foto ist nicht mehr auf dem Handy. Lösche es und mach ein neues.',
    photo_limit_reached:
      'Mehr Fotos gehen nicht. Lösche ein anderes Foto und versuche es erneut.',
    photo_empty: 'Das Foto ist leer. Lösche es und mach ein neues.',
    photo_invalid:
      'Das Foto ist beschädigt. Versuche es erneut oder lösche es und mach ein neues.',
    photo_too_large: 'Das Foto ist zu groß. Lösche es und mach ein neues.',
    request_too_large: 'Es ist zu groß zum Senden.',
    task_not_found:
      'Die Aufgabe ist nicht zu finden. Sag der Einsatzleitung direkt Bescheid.',
    wrong_task_status:
      'Die Aufgabe wurde inzwischen geändert. Prüfe sie und versuche es erneut.',
    other:
      'Das Senden hat nicht geklappt. Versuche es erneut und sag der Einsatzleitung Bescheid, wenn es wieder passiert.',
  },
  notice: {
    invalid_transition:
      'Die Aufgabe wurde inzwischen geändert, dein letzter Schritt wurde zurückgesetzt',
    wrong_task_status:
      'Der Status der Aufgabe hat sich geändert, deine letzte Änderung wurde zurückgesetzt',
    start_too_early:
      'Nicht gestartet: Es ist zu früh für diese Aufgabe. Prüfe die Uhrzeit.',
    photos_missing: 'Nicht erledigt: Ein Vorher- oder Nachher-Foto fehlt',
    checklist_incomplete:
      'Nicht erledigt: Ein Pflichtpunkt der Checkliste ist offen',
    other: 'Deine letzte Änderung wurde nicht übernommen. Prüfe die Aufgabe.',
  },
};
