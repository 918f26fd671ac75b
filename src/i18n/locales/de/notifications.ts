export const notifications = {
  channelName: 'Aufgaben',
  single: {
    assigned: 'Neue Aufgabe: {{propertyName}}',
    rescheduled: 'Neue Zeit: {{propertyName}}',
    updated: 'Aufgabe geändert: {{propertyName}}',
    cancelled: 'Aufgabe abgesagt: {{propertyName}}',
    reassigned: 'Aufgabe neu vergeben: {{propertyName}}',
  },
  batch: {
    assigned: '{{total}} neue Aufgaben',
    rescheduled: '{{total}} Aufgaben haben eine neue Zeit',
    updated: '{{total}} Aufgaben geändert',
    cancelled: '{{total}} Aufgaben abgesagt',
    reassigned: '{{total}} Aufgaben neu vergeben',
  },
  service: {
    title: 'Bereit für neue Aufgaben',
    body: 'Nitida bleibt aktiv, damit dich Aufgaben sofort erreichen.',
    channelName: 'Verbindung im Hintergrund',
  },
  banner: {
    dismiss: 'Mitteilung schließen',
  },
  prompt: {
    title: 'Mitteilungen erlauben',
    reason: 'So verpasst du keine Aufgabe',
    dismiss: 'Nicht jetzt',
  },
  settings: {
    notifications: 'Mitteilungen',
    on: 'An',
    turnOn: 'Einschalten',
    offHint: 'Aus. Du erfährst nicht, wenn neue Aufgaben kommen.',
    battery: 'Akkusparmodus',
    turnOff: 'Ausschalten',
    batteryHint:
      'Er kann Mitteilungen blockieren. Wähle Nitida in der Liste und erlaube die Nutzung im Hintergrund.',
    openFailed:
      'Die Handy-Einstellungen ließen sich nicht öffnen. Öffne sie über den Startbildschirm.',
  },
};
