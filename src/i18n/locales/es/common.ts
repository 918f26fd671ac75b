export const common = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  done: 'Listo',
  retry: 'Reintentar',
  add: 'Añadir',
  delete: 'Eliminar',
  loading: 'Cargando',
  settings: 'Ajustes',
  today: 'Hoy',
  tomorrow: 'Mañana',
  yesterday: 'Ayer',
  hourUnit: 'h',
  minuteUnit: 'min',
  countOfTotal: '{{current}} de {{total}}',
  tabs: {
    today: 'Hoy',
    upcoming: 'Próximas',
    done: 'Terminadas',
    withBadge: '{{tab}}, {{total}} por aceptar',
  },
  screenError: {
    title: 'Algo ha fallado',
    message: 'Tu trabajo guardado está a salvo. Vuelve a abrir esta pantalla.',
  },
  launchError: {
    title: 'Nitida no ha podido abrirse',
    message:
      'No se ha podido leer tu trabajo guardado. Desbloquea el móvil e inténtalo de nuevo.',
  },
  saveFailed:
    'No se ha podido guardar. Libera espacio en el móvil e inténtalo de nuevo.',
};
