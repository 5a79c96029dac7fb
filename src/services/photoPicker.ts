export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const MAX_PHOTO_BYTES = 2_000_000;

export type PhotoSource = 'camera' | 'library';

export type PhotoPickFailure =
  | 'permission_denied'
  | 'camera_unavailable'
  | 'unreadable';

export type PhotoPickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: PhotoPickFailure };

export interface PhotoPicker {
  /**
   * Yields a temporary upright JPEG within MAX_PHOTO_SIDE_PIXELS and
   * MAX_PHOTO_BYTES. Never rejects.
   */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Builds a multipart body whose `file` field is the JPEG at `uri`. */
  createUploadBody(uri: string): Promise<FormData>;
}
