import ImageResizer, {
  type Response as ResizedImage,
} from '@bam.tech/react-native-image-resizer';
import { Image, Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import { MAX_PHOTO_BYTES } from '../photoPicker';
import { photoPicker } from './photoPicker';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const createResizedImage = jest.mocked(ImageResizer.createResizedImage);
const UNREADABLE = { status: 'failed', reason: 'unreadable' };

function setPickerResponse(response: ImagePickerResponse) {
  jest.mocked(launchCamera).mockResolvedValue(response);
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
}

function createJpeg(name: string, size: number): ResizedImage {
  const path = `/cache/${name}`;
  return { name, path, uri: `file://${path}`, size, width: 1600, height: 1200 };
}

beforeEach(() => {
  jest.resetAllMocks();
  setPickerResponse({ assets: [{ uri: 'file:///tmp/original' }] });
  createResizedImage.mockResolvedValue(createJpeg('resized.jpg', 400_000));
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('pickPhoto', () => {
  test('opens the camera for a photo', async () => {
    await photoPicker.pickPhoto('camera');

    expect(launchCamera).toHaveBeenCalledWith({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
    });
  });

  test.each([
    ['ios', 'compatible'],
    ['android', 'current'],
  ] as const)(
    'opens the library on %s with the %s representation',
    async (platform, assetRepresentationMode) => {
      jest.replaceProperty(Platform, 'OS', platform);

      await photoPicker.pickPhoto('library');

      expect(launchImageLibrary).toHaveBeenCalledWith({
        mediaType: 'photo',
        assetRepresentationMode,
      });
    },
  );

  test.each(['camera', 'library'] as const)(
    'yields the resized JPEG of a photo from the %s',
    async source => {
      expect(await photoPicker.pickPhoto(source)).toEqual({
        status: 'picked',
        uri: 'file:///cache/resized.jpg',
      });
    },
  );

  test.each([
    { type: 'image/jpeg', width: 8064, height: 6048 },
    { type: 'image/jpg', width: 640, height: 480 },
    { type: 'image/heic', width: 3024, height: 4032 },
    { type: 'image/png', width: 1170, height: 2532 },
  ])(
    're-encodes a $width x $height $type within 1600 px, without metadata',
    async asset => {
      setPickerResponse({ assets: [{ ...asset, uri: 'file:///tmp/photo' }] });

      await photoPicker.pickPhoto('library');

      expect(createResizedImage).toHaveBeenCalledWith(
        'file:///tmp/photo',
        1600,
        1600,
        'JPEG',
        80,
        0,
        null,
        false,
        { mode: 'contain', onlyScaleDown: true },
      );
    },
  );

  test.each([
    { firstSize: MAX_PHOTO_BYTES, expected: 'first.jpg' },
    { firstSize: MAX_PHOTO_BYTES + 1, expected: 'second.jpg' },
  ])(
    'yields $expected when the first JPEG has $firstSize bytes',
    async ({ firstSize, expected }) => {
      createResizedImage
        .mockResolvedValueOnce(createJpeg('first.jpg', firstSize))
        .mockResolvedValueOnce(createJpeg('second.jpg', 900_000));

      expect(await photoPicker.pickPhoto('library')).toEqual({
        status: 'picked',
        uri: `file:///cache/${expected}`,
      });
    },
  );

  test('retries from the original at decreasing quality', async () => {
    createResizedImage.mockResolvedValue(createJpeg('large.jpg', 3_000_000));

    await photoPicker.pickPhoto('library');

    const attempts = createResizedImage.mock.calls.map(
      ([uri, , , , quality]) => [uri, quality],
    );
    expect(attempts).toEqual([
      ['file:///tmp/original', 80],
      ['file:///tmp/original', 60],
      ['file:///tmp/original', 40],
    ]);
  });

  test('fails when the JPEG is too large at every quality', async () => {
    createResizedImage.mockResolvedValue(createJpeg('large.jpg', 3_000_000));

    expect(await photoPicker.pickPhoto('library')).toEqual(UNREADABLE);
  });

  test.each(['camera', 'library'] as const)(
    'reports a cancellation in the %s',
    async source => {
      setPickerResponse({ didCancel: true });

      expect(await photoPicker.pickPhoto(source)).toEqual({
        status: 'cancelled',
      });
    },
  );

  test.each([
    ['camera_unavailable', 'camera_unavailable'],
    ['permission', 'permission_denied'],
    ['others', 'unreadable'],
  ] as const)('maps error code %s to %s', async (errorCode, reason) => {
    setPickerResponse({ errorCode });

    expect(await photoPicker.pickPhoto('camera')).toEqual({
      status: 'failed',
      reason,
    });
  });

  test.each([{}, { assets: [] }, { assets: [{}] }])(
    'fails when the response %j has no URI',
    async response => {
      setPickerResponse(response);

      expect(await photoPicker.pickPhoto('library')).toEqual(UNREADABLE);
    },
  );

  test('fails when the resizer cannot decode the photo', async () => {
    createResizedImage.mockRejectedValue(
      new Error('Unable to load source image from path'),
    );

    expect(await photoPicker.pickPhoto('library')).toEqual(UNREADABLE);
  });

  test('fails when the picker rejects', async () => {
    jest.mocked(launchCamera).mockRejectedValue(new Error('No native module'));

    expect(await photoPicker.pickPhoto('camera')).toEqual(UNREADABLE);
  });
});

describe('createUploadBody', () => {
  beforeEach(() => {
    jest
      .spyOn(Image, 'getSize')
      .mockImplementation(() => Promise.resolve({ width: 1600, height: 1200 }));
  });

  test('appends the JPEG as the file field, with a name and a type', async () => {
    // Node's FormData stringifies React Native's file descriptor.
    const append = jest.spyOn(FormData.prototype, 'append');

    await photoPicker.createUploadBody('file:///cache/1.JPEG');

    expect(append).toHaveBeenCalledWith('file', {
      uri: 'file:///cache/1.JPEG',
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  test('rejects when the temporary file is unreadable', async () => {
    jest
      .mocked(Image.getSize)
      .mockImplementation(() => Promise.reject(new Error('No such file')));

    await expect(
      photoPicker.createUploadBody('file:///cache/purged.jpg'),
    ).rejects.toThrow('No such file');
  });
});
