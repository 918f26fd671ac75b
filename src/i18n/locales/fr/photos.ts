export const photos = {
  title: 'Photos',
  kind: {
    before: 'Avant',
    after: 'Après',
    report: 'Problème',
  },
  photoLabel: {
    before: 'Photo avant {{number}}',
    after: 'Photo après {{number}}',
    report: 'Photo du problème {{number}}',
  },
  addFirst: {
    before: 'Ajouter une photo «\u00A0avant\u00A0»',
    after: 'Ajouter une photo «\u00A0après\u00A0»',
  },
  hint: {
    before: 'Montrez les pièces à votre arrivée.',
    after: 'Montrez les pièces à votre départ.',
  },
  source: {
    camera: 'Photographier',
    gallery: 'Galerie',
  },
  addPhotos: 'Ajouter des photos',
  viewAll: 'Tout voir',
  morePhotos: '{{total}} autres photos',
  noPhotos: 'Aucune photo',
  acceptFirst: 'Acceptez la tâche pour ajouter des photos.',
  readOnly:
    'Cette tâche est terminée\u00A0: ses photos ne sont plus modifiables.',
  offline:
    'Hors ligne – les photos restent sur ce téléphone et partiront plus tard',
  limitReached:
    'La limite est de {{limit}} photos. Supprimez-en une pour en ajouter une autre.',
  failedRetry: 'Échec · Réessayer',
  notLoaded: 'Impossible de charger la photo',
  notLoadedMessage:
    'Cette photo n’est pas encore sur votre téléphone. Elle se chargera au retour du réseau.',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  deletePhoto: 'Supprimer la photo',
  deleteMessage: 'Cette action est définitive.',
  referenceTitle: 'Le résultat attendu',
  referenceLabel: 'Photo d’exemple\u00A0: {{item}}',
  captureFailure: {
    permission_denied: {
      camera:
        'Autorisez l’appareil photo dans les réglages du téléphone pour prendre des photos.',
      gallery:
        'Autorisez l’accès aux photos dans les réglages du téléphone pour utiliser la galerie.',
    },
    failed: {
      camera: 'La photo n’a pas été prise. Réessayez.',
      gallery: 'Impossible de récupérer la photo dans la galerie. Réessayez.',
    },
    camera_unavailable:
      'L’appareil photo est indisponible. Choisissez une photo dans la galerie.',
    storage_full:
      'Votre téléphone est plein\u00A0: une photo n’a pas été enregistrée. Libérez de l’espace et réessayez.',
    unreadable_image:
      'Une photo est illisible et n’a pas été ajoutée. Essayez-en une autre.',
    limit_reached: 'Les photos en trop n’ont pas été ajoutées.',
  },
};
