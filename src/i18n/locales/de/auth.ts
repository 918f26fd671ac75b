export const auth = {
  email: {
    title: 'Willkommen bei Nitida',
    instructions:
      'Gib deine Arbeits-E-Mail ein. Wir senden dir einen 6-stelligen Code.',
    label: 'E-Mail',
    send: 'Code senden',
    haveCode: 'Ich habe schon einen Code',
    sessionExpired:
      'Bitte melde dich erneut an. Was noch nicht gesendet ist, bleibt auf diesem Handy.',
  },
  code: {
    title: 'Prüfe dein Postfach',
    instructions:
      'Wir haben einen Code an <email/> gesendet. Er gilt 10 Minuten.',
    label: '6-stelliger Code',
    signIn: 'Anmelden',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{time}}',
    resent: 'Neuer Code gesendet',
  },
  failures: {
    invalidEmail: 'Gib deine E-Mail ein, zum Beispiel name@example.com',
    accountNotFound: 'Konto nicht gefunden, wende dich an deine Einsatzleitung',
    invalidCode:
      'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
    tooManyAttempts: 'Zu viele falsche Codes. Fordere einen neuen an.',
    rateLimited: 'Zu viele Versuche. Warte kurz und versuche es dann erneut.',
    mailNotSent:
      'Die E-Mail konnte nicht gesendet werden. Versuche es in einer Minute erneut.',
    unreachable:
      'Server nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
    serverError:
      'Der Server hat ein Problem. Versuche es in einer Minute erneut.',
    notSaved:
      'Dein Handy konnte die Anmeldung nicht speichern. Gib Speicher frei und versuche es erneut.',
  },
};
