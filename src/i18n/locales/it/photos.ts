export const photos = {
  title: 'Foto',
  kind: {
    before: 'Prima',
    after: 'Dopo',
    report: 'Problema',
  },
  photoLabel: {
    before: 'Foto del prima {{number}}',
    after: 'Foto del dopo {{number}}',
    report: 'Foto del problema {{number}}',
  },
  addFirst: {
    before: 'Aggiungi una foto del prima',
    after: 'Aggiungi una foto del dopo',
  },
  hint: {
    before: 'Mostra le stanze come le hai trovate.',
    after: 'Mostra le stanze come le lasci.',
  },
  source: {
    camera: 'Scatta foto',
    gallery: 'Galleria',
  },
  addPhotos: 'Aggiungi foto',
  viewAll: 'Vedi tutte',
  morePhotos: 'Altre {{total}} foto',
  noPhotos: 'Nessuna foto',
  acceptFirst: 'Accetta l’incarico per aggiungere foto.',
  readOnly: 'L’incarico è completato: le foto non si possono più modificare.',
  offline: 'Offline – le foto restano sul telefono e saranno inviate più tardi',
  limitReached:
    'Il limite è di {{limit}} foto. Eliminane una per aggiungerne un’altra.',
  failedRetry: 'Errore · Riprova',
  notLoaded: 'Impossibile caricare la foto',
  notLoadedMessage:
    'Questa foto non è ancora sul telefono. Si caricherà quando torni online.',
  previous: 'Foto precedente',
  next: 'Foto successiva',
  deletePhoto: 'Elimina foto',
  deleteMessage: 'Non si può annullare.',
  referenceTitle: 'Come deve essere',
  referenceLabel: 'Foto di esempio: {{item}}',
  captureFailure: {
    permission_denied: {
      camera:
        'Consenti l’accesso alla fotocamera nelle impostazioni del telefono per scattare foto.',
      gallery:
        'Consenti l’accesso alle foto nelle impostazioni del telefono per usare la galleria.',
    },
    failed: {
      camera: 'La foto non è stata scattata. Riprova.',
      gallery: 'Impossibile prendere la foto dalla galleria. Riprova.',
    },
    camera_unavailable:
      'La fotocamera non è disponibile. Scegli una foto dalla galleria.',
    storage_full:
      'Il telefono è pieno e una foto non è stata salvata. Libera spazio e riprova.',
    unreadable_image:
      'Una foto era illeggibile e non è stata aggiunta. Provane un’altra.',
    limit_reached: 'Le foto oltre il limite non sono state aggiunte.',
  },
};
