export const reports = {
  title: 'Segnala un problema',
  cardTitle: 'Problemi segnalati',
  categoryLabel: 'Cosa hai trovato?',
  category: {
    damage: 'Danno',
    needs_repair: 'Da riparare',
    supplies_low: 'Poche scorte',
    left_by_guest: 'Oggetto dimenticato',
    cannot_get_in: 'Non riesco a entrare',
    other: 'Altro',
  },
  chooseCategory: 'Scegli il tipo di problema.',
  descriptionLabel: 'Descrivilo',
  descriptionPlaceholder: 'Di cosa si tratta e in quale stanza?',
  describeOther: 'Descrivi il problema in poche parole.',
  urgentLabel: 'Urgente per il prossimo ospite',
  urgentChip: 'Urgente',
  send: 'Invia al coordinatore',
  discardDraft: 'Elimina segnalazione',
  taskRemoved:
    'Questo incarico non è più nel tuo elenco. Puoi comunque inviare la segnalazione.',
  delivery: {
    sent: {
      title: 'Segnalazione inviata',
      message: 'Grazie. Ora il tuo coordinatore può vederla.',
    },
    sending: {
      title: 'Invio della segnalazione',
      message: 'È salvata sul telefono. Non serve aspettare qui.',
    },
    offline: {
      title: 'Salvata, non ancora inviata',
      message: 'La segnalazione partirà appena torni online.',
    },
    failed: {
      title: 'Non è stato inviato tutto',
      message:
        'La segnalazione o una delle foto è stata rifiutata. Apri i dettagli per riprovare.',
    },
  },
  callIfUrgent: 'Se non può aspettare, chiama il coordinatore.',
};
