export const auth = {
  email: {
    title: 'Bienvenue sur Nitida',
    instructions:
      'Saisissez votre e-mail professionnel pour recevoir un code à 6 chiffres.',
    label: 'E-mail',
    send: 'Envoyer le code',
    haveCode: 'J’ai déjà un code',
    sessionExpired:
      'Reconnectez-vous. Le travail non envoyé est toujours sur ce téléphone.',
  },
  code: {
    title: 'Consultez vos e-mails',
    instructions:
      'Nous avons envoyé un code à <email/>. Il est valable 10 minutes.',
    label: 'Code à 6 chiffres',
    signIn: 'Se connecter',
    resend: 'Envoyer un nouveau code',
    resendIn: 'Nouveau code dans {{time}}',
    resent: 'Nouveau code envoyé',
  },
  failures: {
    invalidEmail: 'Saisissez votre e-mail, par exemple nom@example.com',
    accountNotFound: 'Compte introuvable, contactez votre responsable',
    invalidCode:
      'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
    tooManyAttempts: 'Trop de codes incorrects. Demandez-en un nouveau.',
    rateLimited: 'Trop d’essais. Patientez un peu, puis réessayez.',
    mailNotSent: 'L’e-mail n’a pas pu être envoyé. Réessayez dans une minute.',
    unreachable: 'Serveur injoignable. Vérifiez votre connexion et réessayez.',
    serverError: 'Le serveur a un problème. Réessayez dans une minute.',
    notSaved:
      'Votre téléphone n’a pas pu enregistrer la connexion. Libérez de l’espace et réessayez.',
  },
};
