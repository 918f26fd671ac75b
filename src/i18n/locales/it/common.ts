export const common = {
  back: 'Indietro',
  cancel: 'Annulla',
  close: 'Chiudi',
  done: 'Fatto',
  retry: 'Riprova',
  add: 'Aggiungi',
  delete: 'Elimina',
  loading: 'Caricamento',
  settings: 'Impostazioni',
  today: 'Oggi',
  tomorrow: 'Domani',
  yesterday: 'Ieri',
  hourUnit: 'h',
  minuteUnit: 'min',
  countOfTotal: '{{current}} di {{total}}',
  tabs: {
    today: 'Oggi',
    upcoming: 'In arrivo',
    done: 'Completati',
    withBadge: '{{tab}}, {{total}} da accettare',
  },
  screenError: {
    title: 'Qualcosa è andato storto',
    message:
      'Il lavoro salvato è al sicuro. Prova a riaprire questa schermata.',
  },
  launchError: {
    title: 'Nitida non si è avviata',
    message:
      'Impossibile leggere il lavoro salvato. Sblocca il telefono e riprova.',
  },
  saveFailed: 'Impossibile salvare. Libera spazio sul telefono e riprova.',
};
