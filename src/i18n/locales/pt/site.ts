export const site = {
  openAccess: 'Ver acesso',
  directions: 'Como chegar',
  map: 'Mapa da zona de {{property}}',
  noMapsApp: 'Não há nenhuma app de mapas. Instala uma para veres como chegar.',
  settingsFailed:
    'Não foi possível abrir as definições do telemóvel. Abre-as no ecrã principal.',
  access: {
    title: 'Acesso',
    code: 'Código de acesso',
    availableUntil: 'Disponível até às {{time}}',
    showAgain: 'Mostrar de novo',
    checkAgain: 'Verificar de novo',
    allowLocation: 'Permitir localização',
    turnOnLocation: 'Ativar localização',
    acceptTask: 'Aceitar tarefa',
    reportProblem: 'Comunicar um problema',
    checking: {
      title: 'A verificar a tua localização…',
      message: 'O código só aparece junto ao alojamento.',
    },
    hidden: {
      title: 'Dados de acesso ocultos',
      message: 'Ficam ocultos sempre que sais da app.',
    },
    refusals: {
      too_far: {
        title: 'A {{distance}}',
        message: 'Tens de estar a menos de {{radius}}\u00A0m do alojamento',
      },
      denied: {
        title: 'É necessária a localização para mostrar o acesso',
        message: 'Só é verificada quando abres este painel.',
      },
      blocked: {
        title: 'É necessária a localização para mostrar o acesso',
        message: 'Dá permissão à Nitida nas definições do telemóvel.',
      },
      approximate_only: {
        title: 'É necessária a localização exata',
        message:
          'Ativa a localização exata para a Nitida nas definições do telemóvel.',
      },
      location_off: {
        title: 'A localização está desativada',
        message: 'Ativa-a para confirmar que estás no alojamento.',
      },
      imprecise: {
        title: 'A tua localização é pouco exata',
        message:
          'Vai para a rua ou para junto de uma janela e verifica de novo.',
      },
      timeout: {
        title: 'Localização não encontrada',
        message: 'Vai para um sítio ao ar livre e verifica de novo.',
      },
      not_accepted: {
        title: 'Aceita primeiro a tarefa',
        message: 'Depois podes ver o código de acesso junto ao alojamento.',
      },
      no_secret: {
        title: 'Não há código de acesso registado',
        message: 'Lê as instruções de check-in ou avisa o teu coordenador.',
      },
      unreachable: {
        title: 'Não foi possível obter os dados de acesso',
        message:
          'Precisas de ligação. Vai para um sítio com rede e tenta novamente.',
      },
      expired: {
        title: 'Os dados de acesso expiraram',
        message: 'Verifica de novo a tua localização para os veres.',
      },
      completed: {
        title: 'Esta tarefa está concluída',
        message:
          'O código de acesso já não está disponível. Para voltares a entrar, contacta o teu coordenador.',
      },
      removed: {
        title: 'Esta tarefa já não está na tua lista',
        message: 'Se ainda precisares de entrar, contacta o teu coordenador.',
      },
    },
  },
  wifi: {
    automatic: 'Wi-Fi automático',
    network: 'Rede Wi-Fi',
    password: 'Palavra-passe',
    noPassword: 'Não é necessária',
    showPassword: 'Mostrar palavra-passe',
    hidePassword: 'Ocultar palavra-passe',
    join: 'Ligar',
    joined: 'Ligado',
    joinFailed: 'Não foi possível ligar ao Wi-Fi',
    joinByHand:
      'Tenta novamente lá dentro ou escolhe esta rede nas definições do telemóvel.',
  },
  calendar: {
    title: 'Calendário',
    choose: 'Escolher',
    choiceHint: 'As tarefas que adicionares vão para este calendário.',
    add: 'Adicionar ao calendário',
    isAdded: 'No calendário',
    eventTitle: 'Limpeza – {{property}}',
    outcomes: {
      added: 'Adicionada ao teu calendário',
      updated: 'Evento atualizado',
      denied: 'Permite o acesso ao calendário para adicionar as tuas tarefas.',
      no_calendar:
        'Não há nenhum calendário disponível. Cria um na tua app de calendário.',
      failed: 'Não foi possível usar o teu calendário. Tenta novamente.',
    },
  },
};
