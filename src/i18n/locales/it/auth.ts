export const auth = {
  email: {
    title: 'Ti diamo il benvenuto su Nitida',
    instructions:
      'Inserisci la tua e-mail di lavoro e ti invieremo un codice di 6 cifre.',
    label: 'E-mail',
    send: 'Invia codice',
    haveCode: 'Ho già un codice',
    sessionExpired:
      'Accedi di nuovo. Il lavoro non inviato è ancora su questo telefono.',
  },
  code: {
    title: 'Controlla la tua e-mail',
    instructions:
      'Abbiamo inviato un codice a <email/>. È valido per 10 minuti.',
    label: 'Codice di 6 cifre',
    signIn: 'Accedi',
    resend: 'Invia un nuovo codice',
    resendIn: 'Nuovo codice tra {{time}}',
    resent: 'Nuovo codice inviato',
  },
  failures: {
    invalidEmail: 'Inserisci la tua e-mail, ad esempio nome@example.com',
    accountNotFound: 'Account non trovato, contatta il tuo coordinatore',
    invalidCode:
      'Il codice è errato o scaduto. Controllalo o richiedine uno nuovo.',
    tooManyAttempts: 'Troppi codici errati. Richiedine uno nuovo.',
    rateLimited: 'Troppi tentativi. Aspetta un po’ e riprova.',
    mailNotSent:
      'Non siamo riusciti a inviare l’e-mail. Riprova tra un minuto.',
    unreachable:
      'Server non raggiungibile. Controlla la connessione e riprova.',
    serverError: 'Il server ha un problema. Riprova tra un minuto.',
    notSaved:
      'Il telefono non è riuscito a salvare l’accesso. Libera spazio e riprova.',
  },
};
