export const photos = {
  title: 'Fotos',
  kind: {
    before: 'Antes',
    after: 'Depois',
    report: 'Problema',
  },
  photoLabel: {
    before: 'Foto de antes {{number}}',
    after: 'Foto de depois {{number}}',
    report: 'Foto do problema {{number}}',
  },
  addFirst: {
    before: 'Adicionar uma foto de antes',
    after: 'Adicionar uma foto de depois',
  },
  hint: {
    before: 'Mostra as divisões como as encontraste.',
    after: 'Mostra as divisões como as deixas.',
  },
  source: {
    camera: 'Tirar foto',
    gallery: 'Galeria',
  },
  addPhotos: 'Adicionar fotos',
  viewAll: 'Ver todas',
  morePhotos: 'Mais {{total}} fotos',
  noPhotos: 'Sem fotos',
  acceptFirst: 'Aceita a tarefa para adicionar fotos.',
  readOnly:
    'Esta tarefa está concluída, por isso as fotos não podem ser alteradas.',
  offline:
    'Sem ligação – as fotos ficam no telemóvel e são enviadas mais tarde',
  limitReached:
    'O limite é de {{limit}} fotos. Apaga uma para adicionar outra.',
  failedRetry: 'Falhou · Repetir',
  notLoaded: 'Não foi possível carregar a foto',
  notLoadedMessage:
    'Esta foto ainda não está no telemóvel. É carregada quando tiveres ligação.',
  previous: 'Foto anterior',
  next: 'Foto seguinte',
  deletePhoto: 'Apagar foto',
  deleteMessage: 'Não é possível anular.',
  referenceTitle: 'Como deve ficar',
  referenceLabel: 'Foto de exemplo: {{item}}',
  captureFailure: {
    permission_denied: {
      camera:
        'Permite o acesso à câmara nas definições do telemóvel para tirar fotos.',
      gallery:
        'Permite o acesso às fotos nas definições do telemóvel para usar a galeria.',
    },
    failed: {
      camera: 'Não foi possível tirar a foto. Tenta novamente.',
      gallery: 'Não foi possível abrir a foto da galeria. Tenta novamente.',
    },
    camera_unavailable:
      'A câmara não está disponível. Escolhe uma foto da galeria.',
    storage_full:
      'O telemóvel está cheio e uma foto não foi guardada. Liberta espaço e tenta novamente.',
    unreadable_image:
      'Não foi possível ler uma foto, por isso não foi adicionada. Tenta outra.',
    limit_reached: 'As fotos acima do limite não foram adicionadas.',
  },
};
