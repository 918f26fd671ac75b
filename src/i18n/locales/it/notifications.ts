export const notifications = {
  channelName: 'Incarichi',
  single: {
    assigned: 'Nuovo incarico: {{propertyName}}',
    rescheduled: 'Nuovo orario: {{propertyName}}',
    updated: 'Incarico modificato: {{propertyName}}',
    cancelled: 'Incarico annullato: {{propertyName}}',
    reassigned: 'Incarico riassegnato: {{propertyName}}',
  },
  batch: {
    assigned: '{{total}} nuovi incarichi',
    rescheduled: '{{total}} incarichi hanno un nuovo orario',
    updated: '{{total}} incarichi modificati',
    cancelled: '{{total}} incarichi annullati',
    reassigned: '{{total}} incarichi riassegnati',
  },
  service: {
    title: 'In attesa di nuovi incarichi',
    body: 'Nitida resta attiva per farti arrivare subito gli incarichi.',
    channelName: 'Connessione in background',
  },
  banner: {
    dismiss: 'Chiudi la notifica',
  },
  prompt: {
    title: 'Attiva le notifiche',
    reason: 'Per non perdere nessun incarico',
    dismiss: 'Non ora',
  },
  settings: {
    notifications: 'Notifiche',
    on: 'Attive',
    turnOn: 'Attiva',
    offHint: 'Disattivate. Non riceverai avvisi per i nuovi incarichi.',
    battery: 'Risparmio batteria',
    turnOff: 'Disattiva',
    batteryHint:
      'Può bloccare le notifiche. Scegli Nitida nell’elenco e consenti l’uso in background.',
    openFailed:
      'Impossibile aprire le impostazioni del telefono. Aprile dalla schermata Home.',
  },
};
