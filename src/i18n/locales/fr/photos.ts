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
    before: 'Ajouter une photo avant',
    after: 'Ajouter une photo après',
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
    'Cette tâche est terminée\u00a0: ses photos ne sont plus modifiables.',
  offline:
    'Hors ligne – les photos restent sur ce téléphone et partiront plus tard',
  limitReached:
    'La limite est de {{limit}} photos. Supprimez-en une pour en ajouter.',
  failedRetry: 'Échec · Réessayer',
  notLoaded: 'Impossible de charger la photo',
  notLoadedMessage:
    'Cette photo n’est pas encore sur votre téléphone. Elle se chargera au retour du réseau.',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  deletePhoto: 'Supprimer la photo',
  deleteMessage: 'Cette action est définitive.',
  referenceTitle: 'Le résultat attendu',
  referenceLabel: 'Photo d’exemple\u00a0: {{item}}',
  captureFailure: {
    permission_denied: {
      camera:
        'Autorisez l’appareil photo dans les réglages du téléphone pour prendre des photos.',
      gallery:
        'Autorisez l’accès aux photos dans les réglages du téléphone pour utiliser la galerie.',
    },
    failed: {
      camera: 'L’appareil photo n’a pas fourni de photo. Réessayez.',
      gallery: 'La galerie n’a pas fourni de photo. Réessayez.',
    },
    camera_unavailable:
      'L’appareil photo est indisponible. Choisissez une photo dans la galerie.',
    storage_full:
      'Votre téléphone est plein\u00a0: une photo n’a pas été enregistrée. Libérez de l’espace et réessayez.',
    unreadable_image:
      'Une image est illisible et n’a pas été ajoutée. Essayez-en une autre.',
    limit_reached: 'Les photos au-delà de la limite n’ont pas été ajoutées.',
  },
};
