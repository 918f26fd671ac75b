export const photos = {
  title: 'Fotos',
  kind: {
    before: 'Antes',
    after: 'Después',
    report: 'Problema',
  },
  photoLabel: {
    before: 'Foto de antes {{number}}',
    after: 'Foto de después {{number}}',
    report: 'Foto del problema {{number}}',
  },
  addFirst: {
    before: 'Añadir una foto de antes',
    after: 'Añadir una foto de después',
  },
  hint: {
    before: 'Muestra las habitaciones como las has encontrado.',
    after: 'Muestra las habitaciones como las dejas.',
  },
  source: {
    camera: 'Hacer foto',
    gallery: 'Galería',
  },
  addPhotos: 'Añadir fotos',
  viewAll: 'Ver todas',
  morePhotos: '{{total}} fotos más',
  noPhotos: 'Sin fotos',
  acceptFirst: 'Acepta la tarea para añadir fotos.',
  readOnly:
    'Esta tarea está terminada, así que sus fotos no se pueden cambiar.',
  offline:
    'Sin conexión – las fotos se guardan en el móvil y se envían más tarde',
  limitReached:
    'El límite es de {{limit}} fotos. Elimina una para añadir otra.',
  failedRetry: 'Error · Reintentar',
  notLoaded: 'No se ha podido cargar la foto',
  notLoadedMessage:
    'Esta foto aún no está en tu móvil. Se cargará cuando tengas conexión.',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  deletePhoto: 'Eliminar foto',
  deleteMessage: 'No se puede deshacer.',
  referenceTitle: 'Así debe quedar',
  referenceLabel: 'Foto de ejemplo: {{item}}',
  captureFailure: {
    permission_denied: {
      camera:
        'Permite el acceso a la cámara en los ajustes del móvil para hacer fotos.',
      gallery:
        'Permite el acceso a las fotos en los ajustes del móvil para usar la galería.',
    },
    failed: {
      camera: 'No se ha podido hacer la foto. Inténtalo de nuevo.',
      gallery:
        'No se ha podido abrir la foto de la galería. Inténtalo de nuevo.',
    },
    camera_unavailable:
      'La cámara no está disponible. Elige una foto de la galería.',
    storage_full:
      'El móvil está lleno y una foto no se ha guardado. Libera espacio e inténtalo de nuevo.',
    unreadable_image:
      'Una foto no se ha podido leer y no se ha añadido. Prueba con otra.',
    limit_reached: 'Las fotos que superaban el límite no se han añadido.',
  },
};
