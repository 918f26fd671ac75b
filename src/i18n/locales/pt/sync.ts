export const sync = {
  title: 'Estado dos envios',
  everythingSent: 'Tudo enviado',
  nothingElse: 'Nada mais para enviar',
  lastSync: 'Última verificação: {{time}}',
  offline:
    'Sem ligação – o teu trabalho está guardado no telemóvel e é enviado quando tiveres rede',
  stillOffline: 'Ainda sem ligação. Vamos continuar a tentar.',
  unreadableWork:
    'Não foi possível ler nem enviar parte do trabalho guardado no telemóvel. Verifica as últimas tarefas e avisa o teu coordenador.',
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
  drafts: 'Avisos por terminar',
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
    report_one: '{{count}} foto do problema',
    report_other: '{{count}} fotos do problema',
  },
  completionBlocked:
    'Primeiro reenvia ou substitui a foto que não foi enviada.',
  photosFailed_one: 'Uma foto não foi enviada',
  photosFailed_other: '{{count}} fotos não foram enviadas',
  reportFailed: 'Um aviso não foi enviado',
  deletePhotosTitle_one: 'Apagar esta foto?',
  deletePhotosTitle_other: 'Apagar {{count}} fotos?',
  discardReportTitle: 'Descartar este aviso?',
  discardMessage:
    'O teu coordenador não vai receber isto. Não é possível anular.',
  captureInterrupted:
    'A app fechou-se com a câmara aberta e a foto não foi guardada. Tira-a outra vez.',
  reason: {
    task_removed:
      'A tarefa já não está na tua lista. As fotos ficam aqui e são enviadas se voltar a ser tua.',
    task_not_accepted: 'Aceita a tarefa de novo para enviar as fotos.',
    task_completed:
      'A tarefa já está concluída e não podes adicionar mais fotos.',
    report_failed: 'Primeiro é preciso enviar o aviso.',
    file_missing: 'A foto já não está no telemóvel. Apaga-a e tira outra.',
    photo_limit_reached:
      'Chegaste ao limite de fotos. Apaga outra foto e tenta novamente.',
    photo_empty: 'A foto está vazia. Apaga-a e tira outra.',
    photo_invalid:
      'A foto está danificada. Tenta novamente, ou apaga-a e tira outra.',
    photo_too_large: 'A foto é demasiado grande. Apaga-a e tira outra.',
    request_too_large: 'É demasiado grande para enviar.',
    task_not_found:
      'A tarefa não foi encontrada. Avisa diretamente o teu coordenador.',
    wrong_task_status:
      'A tarefa mudou entretanto. Verifica-a e tenta novamente.',
    other:
      'O envio foi recusado. Tenta novamente e avisa o teu coordenador se voltar a acontecer.',
  },
  notice: {
    invalid_transition:
      'A tarefa mudou entretanto e o teu último passo foi anulado',
    wrong_task_status:
      'O estado da tarefa mudou e a tua última alteração foi anulada',
    start_too_early:
      'Não começada: ainda é cedo para esta tarefa. Verifica o horário.',
    photos_missing: 'Não concluída: falta uma foto de antes ou de depois',
    checklist_incomplete:
      'Não concluída: falta marcar um item obrigatório da lista',
    other: 'A tua última alteração foi recusada. Verifica a tarefa.',
  },
};
