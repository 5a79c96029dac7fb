import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Image, Platform } from 'react-native';
import {
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_SIDE_PIXELS,
  type PhotoPicker,
  type PhotoPickFailure,
  type PhotoPickResult,
  type PhotoSource,
} from '../photoPicker';

/** Tried in order until the file is within MAX_PHOTO_BYTES. */
const JPEG_QUALITIES = [80, 60, 40];

const FAILURE_BY_ERROR_CODE: Record<ErrorCode, PhotoPickFailure> = {
  camera_unavailable: 'camera_unavailable',
  permission: 'permission_denied',
  others: 'unreadable',
};

function launchPicker(source: PhotoSource): Promise<ImagePickerResponse> {
  if (source === 'camera') {
    return launchCamera({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
    });
  }
  return launchImageLibrary({
    mediaType: 'photo',
    // iOS converts HEIC and RAW itself. On Android the picker would decode a
    // HEIC at full size (192 MB for 48 MP), whereas the resizer subsamples it.
    assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
  });
}

/**
 * Re-encodes every photo, because the picker's `type` is unreliable. The
 * resizer applies the EXIF orientation to the pixels and drops the metadata.
 */
async function convertToJpeg(sourceUri: string): Promise<string> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await ImageResizer.createResizedImage(
      sourceUri,
      MAX_PHOTO_SIDE_PIXELS,
      MAX_PHOTO_SIDE_PIXELS,
      'JPEG',
      quality,
      0, // rotation
      null, // outputPath: the cache directory
      false, // keepMeta
      { mode: 'contain', onlyScaleDown: true },
    );
    if (jpeg.size <= MAX_PHOTO_BYTES) {
      return jpeg.uri;
    }
  }
  throw new Error(`The JPEG exceeds ${MAX_PHOTO_BYTES} bytes at every quality`);
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  try {
    const { didCancel, errorCode, assets } = await launchPicker(source);
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode) {
      return { status: 'failed', reason: FAILURE_BY_ERROR_CODE[errorCode] };
    }
    const sourceUri = assets?.[0]?.uri;
    if (!sourceUri) {
      return { status: 'failed', reason: 'unreadable' };
    }
    return { status: 'picked', uri: await convertToJpeg(sourceUri) };
  } catch {
    return { status: 'failed', reason: 'unreadable' };
  }
}

async function createUploadBody(uri: string): Promise<FormData> {
  // The system may have purged the temporary file. On iOS, a request with an
  // unreadable file never settles, whereas `getSize` rejects.
  await Image.getSize(uri);

  const body = new FormData();
  body.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' });
  return body;
}

export const photoPicker: PhotoPicker = { pickPhoto, createUploadBody };
