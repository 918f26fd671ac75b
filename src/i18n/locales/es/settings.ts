export const settings = {
  preferences: 'Preferencias',
  language: 'Idioma',
  thisPhone: 'Este móvil',
  everythingSent: 'Todo enviado',
  unsent_one: '{{count}} elemento por enviar',
  unsent_other: '{{count}} elementos por enviar',
  version: 'Nitida {{version}}',
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'No recibirás tareas en este móvil hasta que vuelvas a iniciar sesión.',
    unsentWarning_one:
      '{{count}} elemento aún no se ha enviado. Se queda en este móvil y solo se enviará cuando vuelvas a iniciar sesión aquí.',
    unsentWarning_other:
      '{{count}} elementos aún no se han enviado. Se quedan en este móvil y solo se enviarán cuando vuelvas a iniciar sesión aquí.',
  },
};
