export const reports = {
  title: 'Comunicar um problema',
  cardTitle: 'Problemas comunicados',
  categoryLabel: 'O que encontraste?',
  category: {
    damage: 'Dano',
    needs_repair: 'Para reparar',
    supplies_low: 'Falta material',
    left_by_guest: 'Objeto esquecido',
    cannot_get_in: 'Não consigo entrar',
    other: 'Outro',
  },
  chooseCategory: 'Escolhe o tipo de problema.',
  descriptionLabel: 'Descreve-o',
  descriptionPlaceholder: 'O que se passa e em que divisão?',
  describeOther: 'Descreve o problema em poucas palavras.',
  urgentLabel: 'Urgente para o próximo hóspede',
  urgentChip: 'Urgente',
  send: 'Enviar ao coordenador',
  discardDraft: 'Descartar aviso',
  taskRemoved:
    'Esta tarefa já não está na tua lista. Ainda podes enviar o aviso.',
  delivery: {
    sent: {
      title: 'Aviso enviado',
      message: 'Obrigado. O teu coordenador já o pode ver.',
    },
    sending: {
      title: 'A enviar o aviso',
      message: 'Está guardado no telemóvel. Não precisas de esperar aqui.',
    },
    offline: {
      title: 'Guardado, ainda por enviar',
      message: 'O aviso é enviado assim que tiveres ligação.',
    },
    failed: {
      title: 'Nem tudo foi enviado',
      message:
        'O envio do aviso ou de uma das fotos foi recusado. Abre os detalhes para tentar novamente.',
    },
  },
  callIfUrgent: 'Se não puder esperar, liga ao teu coordenador.',
};
