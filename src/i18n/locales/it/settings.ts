export const settings = {
  preferences: 'Preferenze',
  language: 'Lingua',
  thisPhone: 'Questo telefono',
  everythingSent: 'Tutto inviato',
  unsent_one: '{{count}} elemento da inviare',
  unsent_other: '{{count}} elementi da inviare',
  version: 'Nitida {{version}}',
  signOut: {
    action: 'Esci',
    title: 'Vuoi uscire?',
    message:
      'Non riceverai incarichi su questo telefono finché non accedi di nuovo.',
    unsentWarning_one:
      '{{count}} elemento non è ancora stato inviato. Resta su questo telefono e verrà inviato solo quando accedi di nuovo da qui.',
    unsentWarning_other:
      '{{count}} elementi non sono ancora stati inviati. Restano su questo telefono e verranno inviati solo quando accedi di nuovo da qui.',
  },
};
