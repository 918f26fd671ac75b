export const common = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  done: 'OK',
  retry: 'Réessayer',
  add: 'Ajouter',
  delete: 'Supprimer',
  loading: 'Chargement',
  settings: 'Réglages',
  today: 'Aujourd’hui',
  tomorrow: 'Demain',
  yesterday: 'Hier',
  hourUnit: 'h',
  minuteUnit: 'min',
  countOfTotal: '{{current}} sur {{total}}',
  tabs: {
    today: 'Aujourd’hui',
    upcoming: 'À venir',
    done: 'Terminées',
    withBadge: '{{tab}}, {{total}} à accepter',
  },
  screenError: {
    title: 'Un problème est survenu',
    message:
      'Votre travail enregistré est conservé. Essayez de rouvrir cet écran.',
  },
  launchError: {
    title: 'Nitida n’a pas pu démarrer',
    message:
      'Votre travail enregistré n’a pas pu être lu. Déverrouillez votre téléphone et réessayez.',
  },
  saveFailed:
    'Enregistrement impossible. Libérez de l’espace sur votre téléphone et réessayez.',
};
