export const sync = {
  title: 'État des envois',
  everythingSent: 'Tout est envoyé',
  nothingElse: 'Rien d’autre à envoyer',
  lastSync: 'Dernière vérification\u00A0: {{time}}',
  offline:
    'Hors ligne – votre travail est enregistré sur ce téléphone et partira au retour du réseau',
  stillOffline: 'Toujours pas de réseau. L’envoi reprendra tout seul.',
  unreadableWork:
    'Une partie du travail enregistré sur ce téléphone est illisible et n’a pas été envoyée. Vérifiez vos dernières tâches et prévenez votre responsable.',
  retryNow: 'Réessayer',
  details: 'Détails',
  discard: 'Abandonner',
  sending: 'Envoi en cours',
  sendState: {
    uploaded: 'Envoyé',
    pending: 'En attente',
    failed: 'Non envoyé',
  },
  removedTask: 'Tâche retirée de votre liste',
  drafts: 'Signalements à terminer',
  change: {
    accept: 'Tâche acceptée',
    start: 'Tâche commencée',
    complete: 'Tâche terminée',
    tick_one: '{{count}} point de la checklist',
    tick_other: '{{count}} points de la checklist',
    delete_photo_one: '{{count}} photo supprimée',
    delete_photo_other: '{{count}} photos supprimées',
  },
  photoCount: {
    before_one: '{{count}} photo «\u00A0avant\u00A0»',
    before_other: '{{count}} photos «\u00A0avant\u00A0»',
    after_one: '{{count}} photo «\u00A0après\u00A0»',
    after_other: '{{count}} photos «\u00A0après\u00A0»',
    report_one: '{{count}} photo du problème',
    report_other: '{{count}} photos du problème',
  },
  completionBlocked: 'Renvoyez ou remplacez d’abord la photo non envoyée.',
  photosFailed_one: 'Une photo n’a pas été envoyée',
  photosFailed_other: '{{count}} photos n’ont pas été envoyées',
  reportFailed: 'Un signalement n’a pas été envoyé',
  deletePhotosTitle_one: 'Supprimer cette photo\u00A0?',
  deletePhotosTitle_other: 'Supprimer {{count}} photos\u00A0?',
  discardReportTitle: 'Abandonner ce signalement\u00A0?',
  discardMessage:
    'Votre responsable ne recevra rien. Cette action est définitive.',
  captureInterrupted:
    'L’appli s’est fermée pendant la photo, qui n’a pas été enregistrée. Reprenez-la.',
  reason: {
    task_removed:
      'La tâche n’est plus dans votre liste. Ses photos restent ici et partiront si elle vous revient.',
    task_not_accepted: 'Acceptez à nouveau la tâche pour envoyer ses photos.',
    task_completed:
      'La tâche est déjà terminée\u00A0: vous ne pouvez plus y ajouter de photos.',
    report_failed: 'Le signalement doit d’abord être envoyé.',
    file_missing:
      'La photo n’est plus sur ce téléphone. Supprimez-la et prenez-en une autre.',
    photo_limit_reached:
      'La limite de photos est atteinte. Supprimez une autre photo, puis réessayez.',
    photo_empty: 'La photo est vide. Supprimez-la et prenez-en une autre.',
    photo_invalid:
      'La photo est endommagée. Réessayez, ou supprimez-la et prenez-en une autre.',
    photo_too_large:
      'La photo est trop lourde. Supprimez-la et prenez-en une autre.',
    request_too_large: 'C’est trop lourd pour être envoyé.',
    task_not_found:
      'La tâche est introuvable. Prévenez directement votre responsable.',
    wrong_task_status:
      'La tâche a changé entre-temps. Vérifiez-la, puis réessayez.',
    other:
      'L’envoi a été refusé. Réessayez, et prévenez votre responsable si cela se reproduit.',
  },
  notice: {
    invalid_transition:
      'La tâche a changé entre-temps\u00A0: votre dernière étape a été annulée',
    wrong_task_status:
      'L’état de la tâche a changé\u00A0: votre dernière modification a été annulée',
    start_too_early:
      'Non commencée\u00A0: il est trop tôt pour cette tâche. Vérifiez son horaire.',
    photos_missing:
      'Non terminée\u00A0: il manque une photo «\u00A0avant\u00A0» ou «\u00A0après\u00A0»',
    checklist_incomplete:
      'Non terminée\u00A0: un point obligatoire de la checklist n’est pas coché',
    other: 'Votre dernière modification a été refusée. Vérifiez la tâche.',
  },
};
