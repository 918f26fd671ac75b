export const site = {
  openAccess: 'Zugang zeigen',
  directions: 'Route',
  map: 'Karte rund um {{property}}',
  noMapsApp: 'Keine Karten-App gefunden. Installiere eine für die Route.',
  settingsFailed:
    'Die Handy-Einstellungen ließen sich nicht öffnen. Öffne sie über den Startbildschirm.',
  access: {
    title: 'Zugang',
    code: 'Zugangscode',
    availableUntil: 'Verfügbar bis {{time}}',
    showAgain: 'Wieder anzeigen',
    checkAgain: 'Erneut prüfen',
    allowLocation: 'Standort erlauben',
    turnOnLocation: 'Standort einschalten',
    acceptTask: 'Aufgabe annehmen',
    reportProblem: 'Problem melden',
    checking: {
      title: 'Standort wird geprüft…',
      message: 'Den Code siehst du nur an der Unterkunft.',
    },
    hidden: {
      title: 'Zugangsdaten ausgeblendet',
      message: 'Sie werden ausgeblendet, sobald du die App verlässt.',
    },
    refusals: {
      too_far: {
        title: '{{distance}} entfernt',
        message: 'Geh bis auf {{radius}}\u00A0m an die Unterkunft heran',
      },
      denied: {
        title: 'Standort für die Zugangsdaten nötig',
        message: 'Er wird nur geprüft, wenn du dieses Fenster öffnest.',
      },
      blocked: {
        title: 'Standort für die Zugangsdaten nötig',
        message: 'Erlaube den Standort für Nitida in den Handy-Einstellungen.',
      },
      approximate_only: {
        title: 'Genauer Standort nötig',
        message:
          'Schalte in den Handy-Einstellungen den genauen Standort für Nitida ein.',
      },
      location_off: {
        title: 'Standort ist ausgeschaltet',
        message:
          'Schalte ihn ein, um zu zeigen, dass du an der Unterkunft bist.',
      },
      imprecise: {
        title: 'Dein Standort ist zu ungenau',
        message: 'Geh nach draußen oder an ein Fenster und prüfe erneut.',
      },
      timeout: {
        title: 'Standort nicht gefunden',
        message: 'Geh ins Freie und prüfe erneut.',
      },
      not_accepted: {
        title: 'Nimm zuerst die Aufgabe an',
        message: 'Danach siehst du den Zugangscode an der Unterkunft.',
      },
      no_secret: {
        title: 'Kein Zugangscode hinterlegt',
        message:
          'Lies die Check-in-Hinweise oder sag der Einsatzleitung Bescheid.',
      },
      unreachable: {
        title: 'Zugangsdaten konnten nicht geladen werden',
        message:
          'Dafür brauchst du eine Verbindung. Geh dorthin, wo du Empfang hast, und versuche es erneut.',
      },
      expired: {
        title: 'Zugangsdaten abgelaufen',
        message: 'Prüfe deinen Standort erneut, um sie zu sehen.',
      },
      completed: {
        title: 'Diese Aufgabe ist erledigt',
        message:
          'Der Zugangscode ist nicht mehr verfügbar. Wenn du noch einmal hinein musst, frag die Einsatzleitung.',
      },
      removed: {
        title: 'Diese Aufgabe ist nicht mehr auf deiner Liste',
        message: 'Wenn du trotzdem hinein musst, frag die Einsatzleitung.',
      },
    },
  },
  wifi: {
    automatic: 'Automatisches WLAN',
    network: 'WLAN-Name',
    password: 'Passwort',
    noPassword: 'Nicht nötig',
    showPassword: 'Passwort anzeigen',
    hidePassword: 'Passwort ausblenden',
    join: 'Verbinden',
    joined: 'Verbunden',
    joinFailed: 'WLAN-Verbindung fehlgeschlagen',
    joinByHand:
      'Versuche es drinnen erneut oder wähle dieses WLAN in den Handy-Einstellungen.',
  },
  calendar: {
    title: 'Kalender',
    choose: 'Auswählen',
    choiceHint: 'Hier landen die Aufgaben, die du einträgst.',
    add: 'In den Kalender',
    isAdded: 'Im Kalender',
    eventTitle: 'Reinigung – {{property}}',
    outcomes: {
      added: 'In deinen Kalender eingetragen',
      updated: 'Kalendereintrag aktualisiert',
      denied: 'Erlaube den Zugriff auf den Kalender, um Aufgaben einzutragen.',
      no_calendar:
        'Kein Kalender zum Eintragen. Richte einen in deiner Kalender-App ein.',
      failed: 'Das hat mit deinem Kalender nicht geklappt. Versuche es erneut.',
    },
  },
};
