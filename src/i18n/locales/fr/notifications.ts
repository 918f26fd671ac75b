export const notifications = {
  channelName: 'Tâches',
  single: {
    assigned: 'Nouvelle tâche\u00A0: {{propertyName}}',
    rescheduled: 'Nouvel horaire\u00A0: {{propertyName}}',
    updated: 'Tâche modifiée\u00A0: {{propertyName}}',
    cancelled: 'Tâche annulée\u00A0: {{propertyName}}',
    reassigned: 'Tâche réattribuée\u00A0: {{propertyName}}',
  },
  batch: {
    assigned: '{{total}} nouvelles tâches',
    rescheduled: '{{total}} tâches ont un nouvel horaire',
    updated: '{{total}} tâches modifiées',
    cancelled: '{{total}} tâches annulées',
    reassigned: '{{total}} tâches réattribuées',
  },
  service: {
    title: 'En attente de nouvelles tâches',
    body: 'Nitida reste active pour que vos tâches arrivent tout de suite.',
    channelName: 'Connexion en arrière-plan',
  },
  banner: {
    dismiss: 'Fermer la notification',
  },
  prompt: {
    title: 'Activer les notifications',
    reason: 'Pour ne manquer aucune tâche',
    dismiss: 'Plus tard',
  },
  settings: {
    notifications: 'Notifications',
    on: 'Activées',
    turnOn: 'Activer',
    offHint: 'Désactivées. Vous risquez de manquer de nouvelles tâches.',
    battery: 'Économiseur de batterie',
    turnOff: 'Désactiver',
    batteryHint:
      'Il peut bloquer les notifications. Choisissez Nitida dans la liste et autorisez-la en arrière-plan.',
    openFailed:
      'Impossible d’ouvrir les réglages du téléphone. Ouvrez-les depuis l’écran d’accueil.',
  },
};
