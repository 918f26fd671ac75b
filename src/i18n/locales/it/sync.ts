export const sync = {
  title: 'Stato degli invii',
  everythingSent: 'Tutto inviato',
  nothingElse: 'Nient’altro da inviare',
  lastSync: 'Ultimo controllo: {{time}}',
  offline:
    'Offline – il tuo lavoro è salvato sul telefono e partirà quando torni online',
  stillOffline: 'Ancora nessuna connessione. Continuiamo a provare.',
  unreadableWork:
    'Parte del lavoro salvato sul telefono era illeggibile e non è stata inviata. Controlla gli ultimi incarichi e avvisa il coordinatore.',
  retryNow: 'Riprova ora',
  details: 'Dettagli',
  discard: 'Elimina',
  sending: 'Invio in corso',
  sendState: {
    uploaded: 'Inviato',
    pending: 'In attesa',
    failed: 'Non inviato',
  },
  removedTask: 'Incarico non più nel tuo elenco',
  drafts: 'Segnalazioni da finire',
  change: {
    accept: 'Incarico accettato',
    start: 'Incarico iniziato',
    complete: 'Incarico completato',
    tick_one: '{{count}} voce della checklist',
    tick_other: '{{count}} voci della checklist',
    delete_photo_one: '{{count}} foto eliminata',
    delete_photo_other: '{{count}} foto eliminate',
  },
  photoCount: {
    before_one: '{{count}} foto del prima',
    before_other: '{{count}} foto del prima',
    after_one: '{{count}} foto del dopo',
    after_other: '{{count}} foto del dopo',
    report_one: '{{count}} foto del problema',
    report_other: '{{count}} foto del problema',
  },
  completionBlocked: 'Prima invia di nuovo o sostituisci la foto non inviata.',
  photosFailed_one: 'Una foto non è stata inviata',
  photosFailed_other: '{{count}} foto non sono state inviate',
  reportFailed: 'Una segnalazione non è stata inviata',
  deletePhotosTitle_one: 'Eliminare questa foto?',
  deletePhotosTitle_other: 'Eliminare {{count}} foto?',
  discardReportTitle: 'Eliminare questa segnalazione?',
  discardMessage: 'Il coordinatore non riceverà nulla. Non si può annullare.',
  captureInterrupted:
    'L’app si è chiusa con la fotocamera aperta e la foto non è stata salvata. Scattala di nuovo.',
  reason: {
    task_removed:
      'L’incarico non è più nel tuo elenco. Le foto restano qui e partiranno se ti viene riassegnato.',
    task_not_accepted: 'Accetta di nuovo l’incarico per inviare le foto.',
    task_completed:
      'L’incarico è già completato: non puoi aggiungere altre foto.',
    report_failed: 'Prima va inviata la segnalazione.',
    file_missing:
      'La foto non è più sul telefono. Eliminala e scattane un’altra.',
    photo_limit_reached:
      'Hai raggiunto il limite di foto. Eliminane un’altra e riprova.',
    photo_empty: 'La foto è vuota. Eliminala e scattane un’altra.',
    photo_invalid:
      'La foto è danneggiata. Riprova, oppure eliminala e scattane un’altra.',
    photo_too_large: 'La foto è troppo grande. Eliminala e scattane un’altra.',
    request_too_large: 'È troppo grande per l’invio.',
    task_not_found:
      'Incarico non trovato. Avvisa direttamente il coordinatore.',
    wrong_task_status:
      'Nel frattempo l’incarico è cambiato. Controllalo e riprova.',
    other:
      'L’invio è stato rifiutato. Riprova e avvisa il coordinatore se succede ancora.',
  },
  notice: {
    invalid_transition:
      'L’incarico è cambiato e il tuo ultimo passaggio è stato annullato',
    wrong_task_status:
      'Lo stato dell’incarico è cambiato e la tua ultima modifica è stata annullata',
    start_too_early:
      'Non iniziato: è troppo presto per questo incarico. Controlla l’orario.',
    photos_missing: 'Non completato: manca una foto del prima o del dopo',
    checklist_incomplete:
      'Non completato: una voce obbligatoria della checklist non è spuntata',
    other: 'La tua ultima modifica è stata rifiutata. Controlla l’incarico.',
  },
};
