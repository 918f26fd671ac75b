export const sync = {
  title: 'État des envois',
  everythingSent: 'Tout est envoyé',
  nothingElse: 'Rien d’autre à envoyer',
  lastSync: 'Dernière vérification\u00a0: {{time}}',
  offline:
    'Hors ligne – votre travail est enregistré sur ce téléphone et partira au retour du réseau',
  stillOffline: 'Toujours pas de réseau. Les essais continuent.',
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
  drafts: 'Signalements inachevés',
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
    before_one: '{{count}} photo avant',
    before_other: '{{count}} photos avant',
    after_one: '{{count}} photo après',
    after_other: '{{count}} photos après',
    report_one: '{{count}} photo de problème',
    report_other: '{{count}} photos de problème',
  },
  completionBlocked:
    'Attend que vous renvoyiez ou remplaciez la photo non envoyée.',
  photosFailed_one: 'Une photo n’a pas été envoyée',
  photosFailed_other: '{{count}} photos n’ont pas été envoyées',
  reportFailed: 'Un signalement n’a pas été envoyé',
  deletePhotosTitle_one: 'Supprimer cette photo\u00a0?',
  deletePhotosTitle_other: 'Supprimer {{count}} photos\u00a0?',
  discardReportTitle: 'Abandonner ce signalement\u00a0?',
  discardMessage:
    'Votre responsable ne recevra rien. Cette action est définitive.',
  captureInterrupted:
    'L’application s’est fermée pendant la prise de vue\u00a0: la photo n’a pas été enregistrée. Reprenez-la.',
  reason: {
    task_removed:
      'La tâche n’est plus dans votre liste. Ses photos restent ici et partiront si elle vous revient.',
    task_not_accepted: 'Acceptez de nouveau la tâche pour envoyer ses photos.',
    task_completed: 'La tâche est déjà terminée et n’accepte plus de photos.',
    report_failed: 'Le signalement doit d’abord être envoyé.',
    file_missing:
      'L’image n’est plus sur ce téléphone. Supprimez-la et prenez-en une autre.',
    photo_limit_reached:
      'La limite de photos est atteinte. Supprimez une autre photo, puis réessayez.',
    photo_empty: 'L’image est vide. Supprimez-la et prenez-en une autre.',
    photo_invalid:
      'L’image est endommagée. Réessayez, ou supprimez-la et prenez-en une autre.',
    photo_too_large:
      'L’image est trop grande. Supprimez-la et prenez-en une autre.',
    request_too_large: 'Le contenu est trop lourd pour être envoyé.',
    task_not_found:
      'La tâche est introuvable. Prévenez directement votre responsable.',
    wrong_task_status:
      'La tâche a changé entre-temps. Vérifiez-la, puis réessayez.',
    other:
      'L’envoi a été refusé. Réessayez, et prévenez votre responsable si cela se reproduit.',
  },
  notice: {
    invalid_transition:
      'La tâche a changé entre-temps\u00a0: votre dernière étape a été annulée',
    wrong_task_status:
      'L’état de la tâche a changé\u00a0: votre dernière modification a été annulée',
    start_too_early:
      'Non commencée\u00a0: il est trop tôt pour cette tâche. Vérifiez son horaire.',
    photos_missing: 'Non terminée\u00a0: il manque une photo avant ou après',
    checklist_incomplete:
      'Non terminée\u00a0: un point obligatoire de la checklist n’est pas coché',
    other: 'Votre dernière modification a été refusée. Vérifiez la tâche.',
  },
};
