export const settings = {
  preferences: 'Preferências',
  language: 'Idioma',
  thisPhone: 'Este telemóvel',
  everythingSent: 'Tudo enviado',
  unsent_one: '{{count}} item por enviar',
  unsent_other: '{{count}} itens por enviar',
  version: 'Nitida {{version}}',
  signOut: {
    action: 'Terminar sessão',
    title: 'Terminar sessão?',
    message:
      'Não recebes tarefas neste telemóvel até voltares a iniciar sessão.',
    unsentWarning_one:
      '{{count}} item ainda não foi enviado. Fica neste telemóvel e só é enviado quando voltares a iniciar sessão aqui.',
    unsentWarning_other:
      '{{count}} itens ainda não foram enviados. Ficam neste telemóvel e só são enviados quando voltares a iniciar sessão aqui.',
  },
};
