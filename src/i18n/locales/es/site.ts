export const site = {
  openAccess: 'Ver acceso',
  directions: 'Cómo llegar',
  map: 'Mapa de la zona de {{property}}',
  noMapsApp: 'No hay ninguna app de mapas. Instala una para ver cómo llegar.',
  settingsFailed:
    'No se han podido abrir los ajustes del móvil. Ábrelos desde la pantalla de inicio.',
  access: {
    title: 'Acceso',
    code: 'Código de acceso',
    availableUntil: 'Disponible hasta las {{time}}',
    showAgain: 'Mostrar de nuevo',
    checkAgain: 'Comprobar de nuevo',
    allowLocation: 'Permitir ubicación',
    turnOnLocation: 'Activar ubicación',
    acceptTask: 'Aceptar tarea',
    reportProblem: 'Informar de un problema',
    checking: {
      title: 'Comprobando tu ubicación…',
      message: 'El código solo se muestra en el alojamiento.',
    },
    hidden: {
      title: 'Datos de acceso ocultos',
      message: 'Se ocultan cada vez que sales de la app.',
    },
    refusals: {
      too_far: {
        title: 'A {{distance}}',
        message: 'Acércate a menos de {{radius}}\u00A0m del alojamiento',
      },
      denied: {
        title: 'Se necesita la ubicación para mostrar el acceso',
        message: 'Solo se comprueba cuando abres este panel.',
      },
      blocked: {
        title: 'Se necesita la ubicación para mostrar el acceso',
        message: 'Permítela para Nitida en los ajustes del móvil.',
      },
      approximate_only: {
        title: 'Se necesita la ubicación exacta',
        message:
          'Activa la ubicación exacta para Nitida en los ajustes del móvil.',
      },
      location_off: {
        title: 'La ubicación está desactivada',
        message: 'Actívala para confirmar que estás en el alojamiento.',
      },
      imprecise: {
        title: 'Tu ubicación no es lo bastante exacta',
        message:
          'Sal a la calle o acércate a una ventana y comprueba de nuevo.',
      },
      timeout: {
        title: 'No se ha encontrado tu ubicación',
        message: 'Ve a un sitio al aire libre y comprueba de nuevo.',
      },
      not_accepted: {
        title: 'Primero acepta la tarea',
        message: 'Después verás el código de acceso en el alojamiento.',
      },
      no_secret: {
        title: 'No hay código de acceso guardado',
        message: 'Lee las instrucciones de entrada o avisa a tu coordinador.',
      },
      unreachable: {
        title: 'No se han podido obtener los datos de acceso',
        message:
          'Hace falta conexión. Ve a un sitio con cobertura e inténtalo de nuevo.',
      },
      expired: {
        title: 'Los datos de acceso han caducado',
        message: 'Comprueba de nuevo tu ubicación para verlos.',
      },
      completed: {
        title: 'Esta tarea está terminada',
        message:
          'El código de acceso ya no está disponible. Para volver a entrar, contacta con tu coordinador.',
      },
      removed: {
        title: 'Esta tarea ya no está en tu lista',
        message: 'Si aún necesitas entrar, contacta con tu coordinador.',
      },
    },
  },
  wifi: {
    automatic: 'Wifi automático',
    network: 'Red wifi',
    password: 'Contraseña',
    noPassword: 'No hace falta',
    showPassword: 'Mostrar contraseña',
    hidePassword: 'Ocultar contraseña',
    join: 'Conectar',
    joined: 'Conectado',
    joinFailed: 'No se ha podido conectar al wifi',
    joinByHand:
      'Inténtalo de nuevo cuando estés dentro o elige esta red en los ajustes del móvil.',
  },
  calendar: {
    title: 'Calendario',
    choose: 'Elegir',
    choiceHint: 'Las tareas que añadas irán a este calendario.',
    add: 'Añadir al calendario',
    isAdded: 'En el calendario',
    eventTitle: 'Limpieza – {{property}}',
    outcomes: {
      added: 'Añadida a tu calendario',
      updated: 'Evento actualizado',
      denied: 'Permite el acceso al calendario para añadir tus tareas.',
      no_calendar:
        'No hay ningún calendario disponible. Crea uno en tu app de calendario.',
      failed: 'No se ha podido usar tu calendario. Inténtalo de nuevo.',
    },
  },
};
