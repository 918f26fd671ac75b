export const sync = {
  title: 'Estado dos envios',
  everythingSent: 'Tudo enviado',
  nothingElse: 'Nada mais para enviar',
  lastSync: 'Última verificação: {{time}}',
  offline:
    'Sem ligação – o teu trabalho está guardado no telemóvel e é enviado quando tiveres ligação',
  stillOffline: 'Ainda sem ligação. Vamos continuar a tentar.',
  unreadableWork:
    'Parte do trabalho guardado no telemóvel não pôde ser lido e não foi enviado. Verifica as últimas tarefas e avisa o teu coordenador.',
  retryNow: 'Tentar agora',
  details: 'Detalhes',
  discard: 'Descartar',
  sending: 'A enviar',
  sendState: {
    uploaded: 'Enviado',
    pending: 'Em espera',
    failed: 'Não enviado',
  },
  removedTask: 'Tarefa que já não está na tua lista',
  drafts: 'Comunicações por terminar',
  change: {
    accept: 'Tarefa aceite',
    start: 'Tarefa começada',
    complete: 'Tarefa concluída',
    tick_one: '{{count}} item da lista',
    tick_other: '{{count}} itens da lista',
    delete_photo_one: '{{count}} foto apagada',
    delete_photo_other: '{{count}} fotos apagadas',
  },
  photoCount: {
    before_one: '{{count}} foto de antes',
    before_other: '{{count}} fotos de antes',
    after_one: '{{count}} foto de depois',
    after_other: '{{count}} fotos de depois',
    report_one: '{{count}} foto de problema',
    report_other: '{{count}} fotos de problemas',
  },
  completionBlocked: 'Aguarda que reenvies ou substituas a foto por enviar.',
  photosFailed_one: 'Uma foto não foi enviada',
  photosFailed_other: '{{count}} fotos não foram enviadas',
  reportFailed: 'Uma comunicação não foi enviada',
  deletePhotosTitle_one: 'Apagar esta foto?',
  deletePhotosTitle_other: 'Apagar {{count}} fotos?',
  discardReportTitle: 'Descartar esta comunicação?',
  discardMessage:
    'O teu coordenador não vai receber isto. Não é possível anular.',
  captureInterrupted:
    'A app fechou com a câmara aberta e a foto não foi guardada. Tira-a outra vez.',
  reason: {
    task_removed:
      'A tarefa já não está na tua lista. As fotos ficam aqui e são enviadas se voltar a ser tua.',
    task_not_accepted: 'Aceita a tarefa de novo para enviar as fotos.',
    task_completed: 'A tarefa já está concluída e não aceita mais fotos.',
    report_failed: 'Primeiro é preciso enviar a comunicação.',
    file_missing: 'A imagem já não está no telemóvel. Apaga-a e tira outra.',
    photo_limit_reached:
      'O limite de fotos foi atingido. Apaga outra foto e tenta de novo.',
    photo_empty: 'A imagem está vazia. Apaga-a e tira outra.',
    photo_invalid:
      'A imagem está danificada. Tenta de novo, ou apaga-a e tira outra.',
    photo_too_large: 'A imagem é demasiado grande. Apaga-a e tira outra.',
    request_too_large: 'É demasiado grande para enviar.',
    task_not_found:
      'A tarefa não foi encontrada. Avisa diretamente o teu coordenador.',
    wrong_task_status: 'A tarefa mudou entretanto. Verifica-a e tenta de novo.',
    other:
      'Não foi aceite. Tenta de novo e avisa o teu coordenador se voltar a acontecer.',
  },
  notice: {
    invalid_transition:
      'A tarefa mudou entretanto e o teu último passo foi anulado',
    wrong_task_status:
      'O estado da tarefa mudou e a tua última alteração foi anulada',
    start_too_early:
      'Não começou: é cedo para esta tarefa. Verifica o horário.',
    photos_missing: 'Não concluída: falta uma foto de antes ou de depois',
    checklist_incomplete:
      'Não concluída: falta marcar um item obrigatório da lista',
    other: 'A tua última alteração não foi aceite. Verifica a tarefa.',
  },
};
