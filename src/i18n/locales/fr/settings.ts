export const settings = {
  preferences: 'Préférences',
  language: 'Langue',
  thisPhone: 'Ce téléphone',
  everythingSent: 'Tout est envoyé',
  unsent_one: '{{count}} élément à envoyer',
  unsent_other: '{{count}} éléments à envoyer',
  version: 'Nitida {{version}}',
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter\u00A0?',
    message:
      'Vous ne recevrez plus de tâches sur ce téléphone jusqu’à votre prochaine connexion.',
    unsentWarning_one:
      '{{count}} élément n’a pas encore été envoyé. Il reste sur ce téléphone et ne partira qu’à votre prochaine connexion ici.',
    unsentWarning_other:
      '{{count}} éléments n’ont pas encore été envoyés. Ils restent sur ce téléphone et ne partiront qu’à votre prochaine connexion ici.',
  },
};
