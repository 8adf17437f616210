import { serveProductionPreview } from '../../dev/support/production-preview';

/** Serves a production export, unless PREVIEW_URL names a running preview. Returns the teardown. */
export default async function setUpPreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL !== undefined) {
    return undefined;
  }
  const preview = await serveProductionPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
