export const site = {
  openAccess: 'Voir l’accès',
  directions: 'Itinéraire',
  map: 'Plan autour de {{property}}',
  noMapsApp: 'Aucune appli de cartes. Installez-en une pour voir l’itinéraire.',
  settingsFailed:
    'Impossible d’ouvrir les réglages du téléphone. Ouvrez-les depuis l’écran d’accueil.',
  access: {
    title: 'Accès',
    code: 'Code d’accès',
    availableUntil: 'Disponible jusqu’à {{time}}',
    showAgain: 'Afficher à nouveau',
    checkAgain: 'Vérifier à nouveau',
    allowLocation: 'Autoriser la localisation',
    turnOnLocation: 'Activer la localisation',
    acceptTask: 'Accepter la tâche',
    reportProblem: 'Signaler un problème',
    checking: {
      title: 'Vérification de votre position…',
      message: 'Le code ne s’affiche que sur place.',
    },
    hidden: {
      title: 'Informations d’accès masquées',
      message: 'Elles sont masquées dès que vous quittez l’appli.',
    },
    refusals: {
      too_far: {
        title: 'À {{distance}}',
        message: 'Approchez-vous à moins de {{radius}}\u00A0m du logement',
      },
      denied: {
        title: 'Localisation nécessaire pour afficher l’accès',
        message: 'Elle n’est vérifiée qu’à l’ouverture de cette fenêtre.',
      },
      blocked: {
        title: 'Localisation nécessaire pour afficher l’accès',
        message: 'Autorisez-la pour Nitida dans les réglages du téléphone.',
      },
      approximate_only: {
        title: 'Position exacte nécessaire',
        message:
          'Activez la position exacte pour Nitida dans les réglages du téléphone.',
      },
      location_off: {
        title: 'La localisation est désactivée',
        message: 'Activez-la pour confirmer que vous êtes sur place.',
      },
      imprecise: {
        title: 'Votre position n’est pas assez précise',
        message:
          'Sortez ou approchez-vous d’une fenêtre, puis vérifiez à nouveau.',
      },
      timeout: {
        title: 'Position introuvable',
        message: 'Allez à l’extérieur, puis vérifiez à nouveau.',
      },
      not_accepted: {
        title: 'Acceptez d’abord la tâche',
        message: 'Vous verrez ensuite le code d’accès sur place.',
      },
      no_secret: {
        title: 'Aucun code d’accès enregistré',
        message:
          'Lisez les instructions d’arrivée ou prévenez votre responsable.',
      },
      unreachable: {
        title: 'Impossible de charger les informations d’accès',
        message: 'Il faut une connexion. Allez là où vous captez et réessayez.',
      },
      expired: {
        title: 'L’accès a expiré',
        message: 'Vérifiez à nouveau votre position pour l’afficher.',
      },
      completed: {
        title: 'Cette tâche est terminée',
        message:
          'Le code d’accès n’est plus disponible. Pour entrer à nouveau, contactez votre responsable.',
      },
      removed: {
        title: 'Cette tâche n’est plus dans votre liste',
        message: 'Si vous devez encore entrer, contactez votre responsable.',
      },
    },
  },
  wifi: {
    automatic: 'Wi-Fi automatique',
    network: 'Réseau Wi-Fi',
    password: 'Mot de passe',
    noPassword: 'Aucun',
    showPassword: 'Afficher le mot de passe',
    hidePassword: 'Masquer le mot de passe',
    join: 'Rejoindre',
    joined: 'Connecté',
    joinFailed: 'Connexion au Wi-Fi impossible',
    joinByHand:
      'Réessayez une fois à l’intérieur, ou choisissez ce réseau dans les réglages du téléphone.',
  },
  calendar: {
    title: 'Agenda',
    choose: 'Choisir',
    choiceHint: 'Les tâches que vous ajoutez vont dans cet agenda.',
    add: 'Ajouter à l’agenda',
    isAdded: 'Dans l’agenda',
    eventTitle: 'Ménage – {{property}}',
    outcomes: {
      added: 'Ajoutée à votre agenda',
      updated: 'Événement mis à jour',
      denied: 'Autorisez l’accès à l’agenda pour ajouter vos tâches.',
      no_calendar:
        'Aucun agenda disponible. Créez-en un dans votre appli d’agenda.',
      failed: 'Impossible d’utiliser votre agenda. Réessayez.',
    },
  },
};
