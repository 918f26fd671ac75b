import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Backend } from '../../backend/backend';
import { getTimeFromNow } from '../../backend/time';
import { reseedDatabase } from '../../seed/seed';
import type { Command, Overview } from '../protocol';

async function getOverview({ backOffice, inbox }: Backend): Promise<Overview> {
  return {
    workers: await backOffice.runQuery(
      'SELECT id, display_name, email FROM workers WHERE active ORDER BY display_name',
    ),
    properties: await backOffice.runQuery(
      'SELECT id, name, lat, lng FROM properties ORDER BY name',
    ),
    tasks: await backOffice.runQuery(
      `SELECT tasks.id, worker_id, name AS property_name, status, window_start
       FROM tasks JOIN properties ON properties.id = property_id
       WHERE status <> 'completed' ORDER BY window_start, tasks.id`,
    ),
    messages: inbox.listMessages().slice(0, 20),
  };
}

function runCommand(
  { backOffice, inbox }: Backend,
  command: Command,
): Promise<unknown> {
  switch (command.type) {
    case 'assign':
      return backOffice.createTask({
        workerId: command.workerId,
        propertyId: command.propertyId,
        windowStart: getTimeFromNow(command.startsInMinutes),
      });
    case 'reschedule':
      return backOffice.rescheduleTask(command.taskId, command.shiftMinutes);
    case 'reassign':
      return backOffice.reassignTask(command.taskId, command.workerId);
    case 'cancel':
      return backOffice.cancelTask(command.taskId);
    case 'reseed':
      inbox.clearMessages();
      return reseedDatabase(backOffice);
  }
}

export async function handleBackOfficeRequest(
  backend: Backend,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  try {
    if (request.method === 'POST') {
      // Another site open in the browser cannot send this type without a preflight.
      const contentType = request.headers['content-type'];
      if (contentType !== 'application/json') {
        response.writeHead(415).end(`Unsupported contentType="${contentType}"`);
        return;
      }
      await runCommand(backend, (await json(request)) as Command);
    }
    const overview = await getOverview(backend);
    response.writeHead(200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(overview));
  } catch (error) {
    response.writeHead(500, { 'Content-Type': 'text/plain' });
    response.end(String(error));
  }
}
