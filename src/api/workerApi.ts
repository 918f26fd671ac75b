import * as z from 'zod';
import type {
  AccessDetails,
  AccessRequest,
  ChecklistTickRequest,
  Locale,
  ProblemReport,
  ProblemReportRequest,
  RefreshedToken,
  ReportPhoto,
  Task,
  TaskPhoto,
  TransitionRequest,
  Worker,
} from './generated';
import {
  zAccessDetails,
  zProblemReport,
  zRefreshedToken,
  zReportPhoto,
  zTask,
  zTaskHistoryPage,
  zTaskList,
  zTaskPhoto,
  zWorker,
} from './generated/zod.gen';
import { type FileUpload, type HttpClient, zNoContent } from './httpClient';

// Rows are validated one by one, so that a malformed row does not fail the list.
const zTaskRow = z.union([
  zTask,
  z
    .object({ id: z.string().catch('') })
    .catch({ id: '' })
    .transform(({ id }) => ({ malformedTaskId: id })),
]);
const zTaskListResponse = zTaskList.extend({
  tasks: z.array(zTaskRow).nullable(),
});
const zHistoryResponse = zTaskHistoryPage.extend({ tasks: z.array(zTaskRow) });

export type TaskRow = z.infer<typeof zTaskRow>;
export type TaskListResponse = z.infer<typeof zTaskListResponse>;
export type HistoryResponse = z.infer<typeof zHistoryResponse>;

export function isValidTask(row: TaskRow): row is Task {
  return !('malformedTaskId' in row);
}

/** The endpoints that need a signed-in worker. */
export interface WorkerApi {
  refreshToken(): Promise<RefreshedToken>;
  revokeSession(): Promise<void>;
  updateLocale(locale: Locale): Promise<Worker>;
  addDevice(deviceId: string): Promise<void>;
  removeDevice(deviceId: string): Promise<void>;
  getTaskList(since: string | null): Promise<TaskListResponse>;
  getHistoryPage(before: string | null): Promise<HistoryResponse>;
  getTask(taskId: string): Promise<Task>;
  sendTransition(taskId: string, request: TransitionRequest): Promise<Task>;
  sendTick(
    taskId: string,
    itemId: string,
    request: ChecklistTickRequest,
  ): Promise<Task>;
  sendReport(
    taskId: string,
    request: ProblemReportRequest,
  ): Promise<ProblemReport>;
  uploadTaskPhoto(taskId: string, upload: FileUpload): Promise<TaskPhoto>;
  uploadReportPhoto(reportId: string, upload: FileUpload): Promise<ReportPhoto>;
  deletePhoto(photoId: string): Promise<void>;
  requestAccess(taskId: string, request: AccessRequest): Promise<AccessDetails>;
  /** The headers that authorize a file download. */
  getHeaders(): Promise<Record<string, string>>;
}

export function createWorkerApi(http: HttpClient): WorkerApi {
  return {
    refreshToken: () =>
      http.sendRequest('POST', '/auth/refresh', zRefreshedToken),
    revokeSession: () => http.sendRequest('POST', '/auth/sign-out', zNoContent),
    updateLocale: locale =>
      http.sendRequest('PATCH', '/me', zWorker, { data: { locale } }),
    addDevice: deviceId =>
      http.sendRequest('PUT', `/me/devices/${deviceId}`, zNoContent),
    removeDevice: deviceId =>
      http.sendRequest('DELETE', `/me/devices/${deviceId}`, zNoContent),
    getTaskList: since =>
      http.sendRequest('GET', '/tasks', zTaskListResponse, {
        params: { since },
      }),
    getHistoryPage: before =>
      http.sendRequest('GET', '/tasks/history', zHistoryResponse, {
        params: { before },
      }),
    // The id can come from a link that another app opened.
    getTask: taskId =>
      http.sendRequest('GET', `/tasks/${encodeURIComponent(taskId)}`, zTask),
    sendTransition: (taskId, data) =>
      http.sendRequest('POST', `/tasks/${taskId}/transition`, zTask, { data }),
    sendTick: (taskId, itemId, data) =>
      http.sendRequest('PUT', `/tasks/${taskId}/checklist/${itemId}`, zTask, {
        data,
      }),
    sendReport: (taskId, data) =>
      http.sendRequest('POST', `/tasks/${taskId}/reports`, zProblemReport, {
        data,
      }),
    uploadTaskPhoto: (taskId, upload) =>
      http.uploadFile(`/tasks/${taskId}/photos`, zTaskPhoto, upload),
    uploadReportPhoto: (reportId, upload) =>
      http.uploadFile(`/reports/${reportId}/photos`, zReportPhoto, upload),
    deletePhoto: photoId =>
      http.sendRequest('DELETE', `/photos/${photoId}`, zNoContent),
    requestAccess: (taskId, data) =>
      http.sendRequest('POST', `/tasks/${taskId}/access`, zAccessDetails, {
        data,
      }),
    getHeaders: () => http.getHeaders(),
  };
}
