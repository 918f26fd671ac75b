export const reports = {
  title: 'Signaler un problème',
  cardTitle: 'Problèmes signalés',
  categoryLabel: 'Qu’avez-vous constaté\u00A0?',
  category: {
    damage: 'Dégât',
    needs_repair: 'À réparer',
    supplies_low: 'Stock bas',
    left_by_guest: 'Objet oublié',
    cannot_get_in: 'Accès impossible',
    other: 'Autre',
  },
  chooseCategory: 'Choisissez le type de problème.',
  descriptionLabel: 'Description',
  descriptionPlaceholder: 'De quoi s’agit-il, et dans quelle pièce\u00A0?',
  describeOther: 'Décrivez le problème en quelques mots.',
  urgentLabel: 'Urgent pour le prochain voyageur',
  urgentChip: 'Urgent',
  send: 'Envoyer au responsable',
  discardDraft: 'Abandonner le signalement',
  taskRemoved:
    'Cette tâche n’est plus dans votre liste. Vous pouvez quand même envoyer le signalement.',
  delivery: {
    sent: {
      title: 'Signalement envoyé',
      message: 'Merci. Votre responsable peut maintenant le voir.',
    },
    sending: {
      title: 'Envoi du signalement',
      message: 'Il est enregistré sur ce téléphone. Inutile d’attendre ici.',
    },
    offline: {
      title: 'Enregistré, pas encore envoyé',
      message: 'Votre signalement partira dès le retour du réseau.',
    },
    failed: {
      title: 'Tout n’a pas été envoyé',
      message:
        'L’envoi du signalement ou d’une de ses photos a été refusé. Ouvrez les détails pour réessayer.',
    },
  },
  callIfUrgent: 'Si cela ne peut pas attendre, appelez votre responsable.',
};
