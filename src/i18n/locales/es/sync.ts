export const sync = {
  title: 'Estado de los envíos',
  everythingSent: 'Todo enviado',
  nothingElse: 'Nada más que enviar',
  lastSync: 'Última comprobación: {{time}}',
  offline:
    'Sin conexión – tu trabajo está guardado en el móvil y se enviará cuando vuelva la conexión',
  stillOffline: 'Aún no hay conexión. Seguiremos intentándolo.',
  unreadableWork:
    'Parte del trabajo guardado en el móvil no se ha podido leer ni enviar. Revisa tus últimas tareas y avisa a tu coordinador.',
  retryNow: 'Reintentar ahora',
  details: 'Detalles',
  discard: 'Descartar',
  sending: 'Enviando',
  sendState: {
    uploaded: 'Enviado',
    pending: 'En espera',
    failed: 'No enviado',
  },
  removedTask: 'Tarea que ya no está en tu lista',
  drafts: 'Avisos sin terminar',
  change: {
    accept: 'Tarea aceptada',
    start: 'Tarea empezada',
    complete: 'Tarea terminada',
    tick_one: '{{count}} punto de la lista',
    tick_other: '{{count}} puntos de la lista',
    delete_photo_one: '{{count}} foto eliminada',
    delete_photo_other: '{{count}} fotos eliminadas',
  },
  photoCount: {
    before_one: '{{count}} foto de antes',
    before_other: '{{count}} fotos de antes',
    after_one: '{{count}} foto de después',
    after_other: '{{count}} fotos de después',
    report_one: '{{count}} foto del problema',
    report_other: '{{count}} fotos del problema',
  },
  completionBlocked:
    'Primero reenvía o sustituye la foto que no se ha enviado.',
  photosFailed_one: 'No se ha enviado una foto',
  photosFailed_other: 'No se han enviado {{count}} fotos',
  reportFailed: 'No se ha enviado un aviso',
  deletePhotosTitle_one: '¿Eliminar esta foto?',
  deletePhotosTitle_other: '¿Eliminar {{count}} fotos?',
  discardReportTitle: '¿Descartar este aviso?',
  discardMessage: 'Tu coordinador no recibirá nada. No se puede deshacer.',
  captureInterrupted:
    'La app se ha cerrado con la cámara abierta y la foto no se ha guardado. Hazla de nuevo.',
  reason: {
    task_removed:
      'La tarea ya no está en tu lista. Sus fotos se quedan aquí y se enviarán si vuelve a ser tuya.',
    task_not_accepted: 'Acepta la tarea de nuevo para enviar sus fotos.',
    task_completed: 'La tarea ya está terminada y no admite más fotos.',
    report_failed: 'Primero hay que enviar el aviso.',
    file_missing: 'La foto ya no está en el móvil. Elimínala y haz otra.',
    photo_limit_reached:
      'Has llegado al límite de fotos. Elimina otra foto e inténtalo de nuevo.',
    photo_empty: 'La foto está vacía. Elimínala y haz otra.',
    photo_invalid:
      'La foto está dañada. Inténtalo de nuevo, o elimínala y haz otra.',
    photo_too_large: 'La foto es demasiado grande. Elimínala y haz otra.',
    request_too_large: 'Es demasiado grande para enviarlo.',
    task_not_found:
      'No se encuentra la tarea. Avisa directamente a tu coordinador.',
    wrong_task_status: 'La tarea ha cambiado. Revísala e inténtalo de nuevo.',
    other:
      'Se ha rechazado el envío. Inténtalo de nuevo y avisa a tu coordinador si vuelve a pasar.',
  },
  notice: {
    invalid_transition: 'La tarea ha cambiado y se ha deshecho tu último paso',
    wrong_task_status:
      'El estado de la tarea ha cambiado y se ha deshecho lo último que hiciste',
    start_too_early:
      'Sin empezar: aún es pronto para esta tarea. Revisa su horario.',
    photos_missing: 'Sin terminar: falta una foto de antes o de después',
    checklist_incomplete:
      'Sin terminar: falta marcar un punto obligatorio de la lista',
    other: 'Se ha rechazado tu último cambio. Revisa la tarea.',
  },
};
