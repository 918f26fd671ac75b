import { randomUUID } from 'node:crypto';
import type { ErrorCode, Task } from '../../src/api/generated';
import { TRANSITIONS, getNextStatus } from '../../src/domain/transitions';
import { WORKER } from './taskFactory';

export const VALID_CODE = '042917';

export interface ScriptedRequest {
  /** Such as "POST /tasks/:id/transition". */
  route: string;
  /** The values of the route's `:id` segments. */
  ids: string[];
  body: any;
}

export interface ScriptedResponse {
  status: number;
  body?: unknown;
}

type RouteHandler = (
  request: ScriptedRequest,
) => ScriptedResponse | Promise<ScriptedResponse>;

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/g;
const NO_CONTENT = { status: 204 };

export function createRefusal(status: number, code: ErrorCode, extra = {}) {
  return { status, body: { code, message: code, ...extra } };
}

/** Answers the happy path from `tasks`. It enforces none of the server's rules. */
export function createScriptedServer(tasks: Task[] = []) {
  function updateTask(
    taskId: string,
    getChanges: (task: Task) => Partial<Task>,
  ): ScriptedResponse {
    const task = server.tasks.find(({ id }) => id === taskId);
    if (!task) {
      return createRefusal(404, 'task_not_found');
    }
    const updated = { ...task, ...getChanges(task) };
    server.tasks = server.tasks.map(other =>
      other === task ? updated : other,
    );
    return { status: 200, body: updated };
  }

  const routes: Record<string, RouteHandler> = {
    'POST /auth/code': () => NO_CONTENT,
    'POST /auth/verify': ({ body }) =>
      body.code === VALID_CODE
        ? { status: 200, body: { token: 'token', worker: WORKER } }
        : createRefusal(401, 'invalid_code'),
    'POST /auth/refresh': () => ({ status: 200, body: { token: 'token' } }),
    'POST /auth/sign-out': () => NO_CONTENT,
    'PATCH /me': ({ body }) => ({ status: 200, body: { ...WORKER, ...body } }),
    'GET /tasks': () => ({
      status: 200,
      body: {
        cursor: randomUUID(),
        tasks: server.tasks,
        cancelledTaskIds: server.cancelledTaskIds,
      },
    }),
    'GET /tasks/history': () => ({
      status: 200,
      body: { tasks: [], nextCursor: null },
    }),
    'GET /tasks/:id': ({ ids }) => updateTask(ids[0], () => ({})),
    'POST /tasks/:id/transition': ({ ids, body }) =>
      updateTask(ids[0], task => ({
        status: getNextStatus(task.status, body.action) ?? task.status,
        [TRANSITIONS[body.action].timeField]: body.at,
      })),
    'PUT /tasks/:id/checklist/:id': ({ ids, body }) =>
      updateTask(ids[0], task => ({
        checklist: task.checklist.map(item =>
          item.id === ids[1]
            ? { ...item, checkedAt: body.checked ? body.at : null }
            : item,
        ),
      })),
    'POST /tasks/:id/photos': ({ ids, body }) => {
      const photo = { ...body, taskId: ids[0], width: 2048, height: 1536 };
      updateTask(ids[0], task => ({ photos: [...task.photos, photo] }));
      return { status: 201, body: photo };
    },
    'DELETE /photos/:id': ({ ids }) => {
      server.tasks = server.tasks.map(task => ({
        ...task,
        photos: task.photos.filter(photo => photo.id !== ids[0]),
      }));
      return NO_CONTENT;
    },
    'POST /tasks/:id/reports': ({ ids, body }) => {
      const report = { ...body, taskId: ids[0], photos: [] };
      updateTask(ids[0], task => ({ reports: [...task.reports, report] }));
      return { status: 201, body: report };
    },
  };

  const server = {
    tasks,
    cancelledTaskIds: [] as string[],
    isReachable: true,
    requests: [] as ScriptedRequest[],

    setRoute(route: string, handler: RouteHandler) {
      routes[route] = handler;
    },

    getRequests: (route: string) =>
      server.requests.filter(request => request.route === route),

    async handleRequest(method: string, path: string, body: unknown) {
      if (!server.isReachable) {
        throw new Error(`no connection for path=${path}`);
      }
      const request = {
        route: `${method.toUpperCase()} ${path.replace(UUID_PATTERN, ':id')}`,
        ids: path.match(UUID_PATTERN) ?? [],
        body,
      };
      server.requests.push(request);
      const handler = routes[request.route];
      return handler ? handler(request) : createRefusal(404, 'route_not_found');
    },
  };
  return server;
}

export type ScriptedServer = ReturnType<typeof createScriptedServer>;
