export const sync = {
  title: 'Estado de los envíos',
  everythingSent: 'Todo enviado',
  nothingElse: 'Nada más que enviar',
  lastSync: 'Última comprobación: {{time}}',
  offline:
    'Sin conexión – tu trabajo está guardado en el móvil y se enviará cuando tengas conexión',
  stillOffline: 'Sigue sin haber conexión. Seguiremos intentándolo.',
  unreadableWork:
    'Parte del trabajo guardado en el móvil no se pudo leer y no se envió. Revisa tus últimas tareas y avisa a tu coordinador.',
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
    report_one: '{{count}} foto de problema',
    report_other: '{{count}} fotos de problemas',
  },
  completionBlocked: 'Espera a que reenvíes o sustituyas la foto sin enviar.',
  photosFailed_one: 'Una foto no se envió',
  photosFailed_other: '{{count}} fotos no se enviaron',
  reportFailed: 'Un aviso no se envió',
  deletePhotosTitle_one: '¿Eliminar esta foto?',
  deletePhotosTitle_other: '¿Eliminar {{count}} fotos?',
  discardReportTitle: '¿Descartar este aviso?',
  discardMessage: 'Tu coordinador no lo recibirá. No se puede deshacer.',
  captureInterrupted:
    'La app se cerró con la cámara abierta y la foto no se guardó. Hazla de nuevo.',
  reason: {
    task_removed:
      'La tarea ya no está en tu lista. Sus fotos se quedan aquí y se enviarán si vuelve a ser tuya.',
    task_not_accepted: 'Acepta la tarea de nuevo para enviar sus fotos.',
    task_completed: 'La tarea ya está terminada y no admite más fotos.',
    report_failed: 'Primero hay que enviar el aviso.',
    file_missing: 'La imagen ya no está en el móvil. Elimínala y haz otra.',
    photo_limit_reached:
      'Se alcanzó el límite de fotos. Elimina otra foto y reinténtalo.',
    photo_empty: 'La imagen está vacía. Elimínala y haz otra.',
    photo_invalid:
      'La imagen está dañada. Reinténtalo, o elimínala y haz otra.',
    photo_too_large: 'La imagen es demasiado grande. Elimínala y haz otra.',
    request_too_large: 'Es demasiado grande para enviarlo.',
    task_not_found:
      'No se encuentra la tarea. Avisa directamente a tu coordinador.',
    wrong_task_status: 'La tarea ha cambiado. Revísala y reinténtalo.',
    other:
      'No se aceptó. Reinténtalo y avisa a tu coordinador si vuelve a pasar.',
  },
  notice: {
    invalid_transition: 'La tarea ha cambiado y se deshizo tu último paso',
    wrong_task_status:
      'El estado de la tarea cambió y se deshizo tu último cambio',
    start_too_early:
      'No se empezó: es pronto para esta tarea. Revisa su horario.',
    photos_missing: 'No se terminó: falta una foto de antes o de después',
    checklist_incomplete:
      'No se terminó: falta marcar un punto obligatorio de la lista',
    other: 'Tu último cambio no se aceptó. Revisa la tarea.',
  },
};
