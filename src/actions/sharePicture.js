import { createTransferPath, getSharedFileName } from './transferFiles';

/** Captures the view of `viewRef` and opens the share sheet. */
export async function sharePicture({ services }, viewRef) {
  const fileName = getSharedFileName('progress', 'png', services.clock.getNow());
  const path = `${createTransferPath()}/${fileName}`;
  await services.fileStorage.importFile(await services.viewCapture.capturePng(viewRef), path);
  await services.fileSharing.shareFile(path, { mimeType: 'image/png' });
}
