export const reports = {
  title: 'Informar de un problema',
  cardTitle: 'Problemas comunicados',
  categoryLabel: '¿Qué has encontrado?',
  category: {
    damage: 'Daño',
    needs_repair: 'Hay que reparar',
    supplies_low: 'Falta material',
    left_by_guest: 'Objeto olvidado',
    cannot_get_in: 'No puedo entrar',
    other: 'Otro',
  },
  chooseCategory: 'Elige el tipo de problema.',
  descriptionLabel: 'Descríbelo',
  descriptionPlaceholder: '¿Qué pasa y en qué habitación?',
  describeOther: 'Describe el problema en pocas palabras.',
  urgentLabel: 'Urgente para el próximo huésped',
  urgentChip: 'Urgente',
  send: 'Enviar al coordinador',
  discardDraft: 'Descartar aviso',
  taskRemoved: 'Esta tarea ya no está en tu lista. Aún puedes enviar el aviso.',
  delivery: {
    sent: {
      title: 'Aviso enviado',
      message: 'Gracias. Tu coordinador ya puede verlo.',
    },
    sending: {
      title: 'Enviando el aviso',
      message: 'Está guardado en el móvil. No hace falta que esperes aquí.',
    },
    offline: {
      title: 'Guardado, aún sin enviar',
      message: 'Tu aviso se enviará en cuanto tengas conexión.',
    },
    failed: {
      title: 'No se ha enviado todo',
      message:
        'Se ha rechazado el aviso o una de sus fotos. Abre los detalles para intentarlo de nuevo.',
    },
  },
  callIfUrgent: 'Si no puede esperar, llama a tu coordinador.',
};
