export const notifications = {
  channelName: 'Tarefas',
  single: {
    assigned: 'Nova tarefa: {{propertyName}}',
    rescheduled: 'Novo horário: {{propertyName}}',
    updated: 'Tarefa alterada: {{propertyName}}',
    cancelled: 'Tarefa cancelada: {{propertyName}}',
    reassigned: 'Tarefa reatribuída: {{propertyName}}',
  },
  batch: {
    assigned: '{{total}} novas tarefas',
    rescheduled: '{{total}} tarefas têm um novo horário',
    updated: '{{total}} tarefas alteradas',
    cancelled: '{{total}} tarefas canceladas',
    reassigned: '{{total}} tarefas reatribuídas',
  },
  service: {
    title: 'À espera de novas tarefas',
    body: 'A Nitida fica ativa para receberes logo as tarefas.',
    channelName: 'Ligação em segundo plano',
  },
  banner: {
    dismiss: 'Fechar a notificação',
  },
  prompt: {
    title: 'Ativar notificações',
    reason: 'Para não perderes nenhuma tarefa',
    dismiss: 'Agora não',
  },
  settings: {
    notifications: 'Notificações',
    on: 'Ativadas',
    turnOn: 'Ativar',
    offHint: 'Desativadas. Não vais saber quando há novas tarefas.',
    battery: 'Poupança de bateria',
    turnOff: 'Desativar',
    batteryHint:
      'Pode bloquear as notificações. Escolhe a Nitida na lista e permite o uso em segundo plano.',
    openFailed:
      'Não foi possível abrir as definições do telemóvel. Abre-as no ecrã principal.',
  },
};
