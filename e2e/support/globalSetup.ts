import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPreview } from '../../dev/preview/server/previewServer';

/** Builds the preview once for all worker processes. */
export default async function setUpRun(): Promise<void> {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'nitida-preview-'));
  process.once('exit', () => rmSync(buildDirectory, { recursive: true }));
  process.env.NITIDA_BUILD_DIRECTORY = buildDirectory;
  await buildPreview(buildDirectory);
}
