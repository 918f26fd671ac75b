export const common = {
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  done: 'OK',
  retry: 'Tentar novamente',
  add: 'Adicionar',
  delete: 'Apagar',
  loading: 'A carregar',
  settings: 'Definições',
  today: 'Hoje',
  tomorrow: 'Amanhã',
  yesterday: 'Ontem',
  hourUnit: 'h',
  minuteUnit: 'min',
  countOfTotal: '{{current}} de {{total}}',
  tabs: {
    today: 'Hoje',
    upcoming: 'Próximas',
    done: 'Concluídas',
    withBadge: '{{tab}}, {{total}} por aceitar',
  },
  screenError: {
    title: 'Algo correu mal',
    message:
      'O teu trabalho guardado está seguro. Tenta abrir este ecrã outra vez.',
  },
  launchError: {
    title: 'Não foi possível abrir a Nitida',
    message:
      'Não foi possível ler o teu trabalho guardado. Desbloqueia o telemóvel e tenta novamente.',
  },
  saveFailed:
    'Não foi possível guardar. Liberta espaço no telemóvel e tenta novamente.',
};
