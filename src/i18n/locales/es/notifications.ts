export const notifications = {
  channelName: 'Tareas',
  single: {
    assigned: 'Nueva tarea: {{propertyName}}',
    rescheduled: 'Nuevo horario: {{propertyName}}',
    updated: 'Tarea modificada: {{propertyName}}',
    cancelled: 'Tarea cancelada: {{propertyName}}',
    reassigned: 'Tarea reasignada: {{propertyName}}',
  },
  batch: {
    assigned: '{{total}} tareas nuevas',
    rescheduled: '{{total}} tareas tienen un nuevo horario',
    updated: '{{total}} tareas modificadas',
    cancelled: '{{total}} tareas canceladas',
    reassigned: '{{total}} tareas reasignadas',
  },
  service: {
    title: 'A la espera de nuevas tareas',
    body: 'Nitida sigue activa para que las tareas te lleguen al momento.',
    channelName: 'Conexión en segundo plano',
  },
  banner: {
    dismiss: 'Cerrar la notificación',
  },
  prompt: {
    title: 'Activar notificaciones',
    reason: 'Para no perderte ninguna tarea',
    dismiss: 'Ahora no',
  },
  settings: {
    notifications: 'Notificaciones',
    on: 'Activadas',
    turnOn: 'Activar',
    offHint: 'Desactivadas. No te enterarás de las tareas nuevas.',
    battery: 'Ahorro de batería',
    turnOff: 'Desactivar',
    batteryHint:
      'Puede bloquear las notificaciones. Elige Nitida en la lista y permite su uso en segundo plano.',
    openFailed:
      'No se han podido abrir los ajustes del móvil. Ábrelos desde la pantalla de inicio.',
  },
};
