import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildPreview} from '../../dev/preview/server/startPreview.js';

/** Playwright's global setup. Workers inherit PREVIEW_BUILD_DIRECTORY. */
export default async function buildPreviewOnce() {
  const buildDirectory = await mkdtemp(
    path.join(tmpdir(), 'routebook-preview-'),
  );
  await buildPreview(buildDirectory);
  process.env.PREVIEW_BUILD_DIRECTORY = buildDirectory;
  return () => rm(buildDirectory, {recursive: true});
}
