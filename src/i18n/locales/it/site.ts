export const site = {
  openAccess: 'Vedi accesso',
  directions: 'Indicazioni',
  map: 'Mappa intorno a {{property}}',
  noMapsApp: 'Nessuna app di mappe. Installane una per le indicazioni.',
  settingsFailed:
    'Impossibile aprire le impostazioni del telefono. Aprile dalla schermata Home.',
  access: {
    title: 'Accesso',
    code: 'Codice di accesso',
    availableUntil: 'Disponibile fino alle {{time}}',
    showAgain: 'Mostra di nuovo',
    checkAgain: 'Controlla di nuovo',
    allowLocation: 'Consenti la posizione',
    turnOnLocation: 'Attiva la posizione',
    acceptTask: 'Accetta l’incarico',
    reportProblem: 'Segnala un problema',
    checking: {
      title: 'Controllo della posizione…',
      message: 'Il codice si vede solo sul posto.',
    },
    hidden: {
      title: 'Dati di accesso nascosti',
      message: 'Vengono nascosti ogni volta che esci dall’app.',
    },
    refusals: {
      too_far: {
        title: 'A {{distance}}',
        message: 'Avvicinati a meno di {{radius}}\u00A0m dall’alloggio',
      },
      denied: {
        title: 'Serve la posizione per mostrare i dati di accesso',
        message: 'Viene controllata solo quando apri questo pannello.',
      },
      blocked: {
        title: 'Serve la posizione per mostrare i dati di accesso',
        message: 'Consentila per Nitida nelle impostazioni del telefono.',
      },
      approximate_only: {
        title: 'Serve la posizione esatta',
        message:
          'Attiva la posizione esatta per Nitida nelle impostazioni del telefono.',
      },
      location_off: {
        title: 'La posizione è disattivata',
        message: 'Attivala per confermare che sei sul posto.',
      },
      imprecise: {
        title: 'La tua posizione non è abbastanza precisa',
        message: 'Esci o avvicinati a una finestra, poi controlla di nuovo.',
      },
      timeout: {
        title: 'Posizione non trovata',
        message: 'Spostati all’aperto, poi controlla di nuovo.',
      },
      not_accepted: {
        title: 'Prima accetta l’incarico',
        message: 'Poi vedrai il codice di accesso sul posto.',
      },
      no_secret: {
        title: 'Nessun codice di accesso registrato',
        message: 'Leggi le istruzioni di check-in o avvisa il coordinatore.',
      },
      unreachable: {
        title: 'Impossibile ottenere i dati di accesso',
        message: 'Serve una connessione. Spostati dove c’è campo e riprova.',
      },
      expired: {
        title: 'Dati di accesso scaduti',
        message: 'Controlla di nuovo la posizione per vederli.',
      },
      completed: {
        title: 'Questo incarico è completato',
        message:
          'Il codice di accesso non è più disponibile. Per rientrare, contatta il tuo coordinatore.',
      },
      removed: {
        title: 'Questo incarico non è più nel tuo elenco',
        message: 'Se devi ancora entrare, contatta il tuo coordinatore.',
      },
    },
  },
  wifi: {
    automatic: 'Wi-Fi automatico',
    network: 'Rete Wi-Fi',
    password: 'Password',
    noPassword: 'Non serve',
    showPassword: 'Mostra la password',
    hidePassword: 'Nascondi la password',
    join: 'Connetti',
    joined: 'Connesso',
    joinFailed: 'Impossibile connettersi al Wi-Fi',
    joinByHand:
      'Riprova quando sei dentro o scegli questa rete nelle impostazioni del telefono.',
  },
  calendar: {
    title: 'Calendario',
    choose: 'Scegli',
    choiceHint: 'Gli incarichi che aggiungi vanno in questo calendario.',
    add: 'Aggiungi al calendario',
    isAdded: 'Nel calendario',
    eventTitle: 'Pulizia – {{property}}',
    outcomes: {
      added: 'Aggiunto al tuo calendario',
      updated: 'Evento aggiornato',
      denied: 'Consenti l’accesso al calendario per aggiungere gli incarichi.',
      no_calendar:
        'Nessun calendario disponibile. Creane uno nell’app del calendario.',
      failed: 'Impossibile usare il calendario. Riprova.',
    },
  },
};
