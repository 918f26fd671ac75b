export const checklist = {
  title: 'Lista de verificação',
  required: 'Obrigatório',
  notStarted: 'Podes marcar os itens depois de começares a tarefa.',
  readOnly: 'A tarefa está concluída e esta lista já não pode ser alterada.',
  empty: 'Esta tarefa não tem lista de verificação',
};
