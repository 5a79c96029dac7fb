import {
  MAX_PHOTO_SIDE_PIXELS,
  type PhotoPicker,
} from '../../src/services/photoPicker';
import { previewState } from './previewState';

function selectFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function convertToJpeg(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}

/** A reload discards the object URLs, as a phone may purge its temporary files. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    if (previewState.getValue().isPermissionDenied) {
      return { status: 'failed', reason: 'permission_denied' };
    }
    const file = await selectFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    try {
      return {
        status: 'picked',
        uri: URL.createObjectURL(await convertToJpeg(file)),
      };
    } catch {
      return { status: 'failed', reason: 'unreadable' };
    }
  },

  async createUploadBody(uri) {
    const body = new FormData();
    body.append('file', await (await fetch(uri)).blob(), 'photo.jpg');
    return body;
  },
};
