const TASK_LINK =
  /^nitida:\/\/tasks\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#].*)?$/;

/** Returns the id in `nitida://tasks/{id}`, or null for any other URL. */
export function parseTaskLink(url: string): string | null {
  return TASK_LINK.exec(url.trim().toLowerCase())?.[1] ?? null;
}
