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
  descriptionPlaceholder: 'O que é e em que divisão?',
  describeOther: 'Descreve o problema em poucas palavras.',
  urgentLabel: 'Urgente para o próximo hóspede',
  urgentChip: 'Urgente',
  send: 'Enviar ao coordenador',
  discardDraft: 'Descartar comunicação',
  taskRemoved:
    'Esta tarefa já não está na tua lista. Ainda podes enviar a comunicação.',
  delivery: {
    sent: {
      title: 'Comunicação enviada',
      message: 'Obrigado. O teu coordenador já a pode ver.',
    },
    sending: {
      title: 'A enviar a comunicação',
      message: 'Está guardada no telemóvel. Não precisas de esperar aqui.',
    },
    offline: {
      title: 'Guardada, ainda por enviar',
      message: 'A comunicação é enviada assim que tiveres ligação.',
    },
    failed: {
      title: 'Nem tudo foi enviado',
      message:
        'A comunicação ou uma das fotos foi recusada. Abre os detalhes para tentar outra vez.',
    },
  },
  callIfUrgent: 'Se não puder esperar, liga ao teu coordenador.',
};
