import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPreview } from '../../dev/preview/server/previewServer';

/** Builds the preview once for all workers, and returns the teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'nitida-preview-'));
  process.env.NITIDA_BUILD_DIRECTORY = buildDirectory;
  await buildPreview(buildDirectory);
  return () => rm(buildDirectory, { recursive: true });
}
