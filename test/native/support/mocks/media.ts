jest.mock('expo-file-system', () => require('../../../support/file-system'));
afterAll(require('../../../support/file-system').wipeDevice);

jest.mock('expo-image', () => {
  const image = jest.requireActual('expo-image');
  Object.assign(image.Image, {
    getCachePathAsync: jest.fn(async () => null),
    clearDiskCache: jest.fn(async () => true),
    clearMemoryCache: jest.fn(async () => true),
  });
  return image;
});

// Each picker is dismissed, unless the test gives it something to return.
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

// Takes every picture for an upright 12-megapixel one, and saves a note of what was done to it.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate() {
      const done = {};
      const saveAsync = async ({ format }) => ({
        uri: require('../../../support/file-system').fileOnDevice(
          JSON.stringify({ ...done, format }),
        ),
      });
      return {
        resize: (size) => Object.assign(done, size),
        renderAsync: async () => ({ width: 3024, height: 4032, saveAsync }),
        release() {},
      };
    },
  },
}));
