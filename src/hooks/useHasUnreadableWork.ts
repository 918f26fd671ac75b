import { useQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { QUEUE_FORMAT } from '../sync/queue/pendingQueue';

/** Whether a stored queue failed to parse and was quarantined. */
export function useHasUnreadableWork(): boolean {
  const { records, worker } = useSession();
  const { data } = useQuery({
    queryKey: ['quarantinedQueue'],
    queryFn: () =>
      records.getRecord(QUEUE_FORMAT, worker.id).readQuarantinedValues(),
    select: values => values.length > 0,
  });
  return data ?? false;
}
