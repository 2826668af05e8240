import { folderUri, permissionResponse, phone, prompt } from '../phone';

const shapes = new Map();

function inCache(extension, shape, bytes) {
  const uri = `${folderUri('cache')}/${shapes.size}.${extension}`;
  shapes.set(uri, shape);
  phone.files.set(uri, Math.round(bytes));
  return uri;
}

function resultOf(pictures) {
  const assets = pictures.splice(0).map((shape) => ({ uri: inCache('heic', shape, 3_000_000) }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const imagePicker = {
  getCameraPermissionsAsync: async () => permissionResponse(phone.cameraPermission),
  requestCameraPermissionsAsync: async () => prompt(phone.cameraPermission),
  // By default iOS gives the original, which the manipulator can't open if it has 10 bits a channel.
  launchImageLibraryAsync: async ({ preferredAssetRepresentationMode: mode }) =>
    resultOf(phone.pictures.splice(0).map((shape) => (shape.bits > 8 && mode !== 'compatible' ? {} : shape))),
  getPendingResultAsync: async () =>
    phone.pendingPictures.length > 0 ? resultOf(phone.pendingPictures) : null,
  async launchCameraAsync() {
    if (phone.cameraPermission.status !== 'granted') throw new Error('Missing camera permission');
    if (phone.cameraPermission.storageRefused) throw { code: 'ERR_USER_REJECTED_PERMISSIONS' };
    return resultOf(await phone.pictures);
  },
};

// About what a detailed photo takes.
const BYTES_A_PIXEL = 0.35;

function manipulate(source) {
  let { width, height } = shapes.get(source) ?? source;
  const context = {
    release() {},
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [width * scale, height * scale];
      return context;
    },
    async renderAsync() {
      if (!width) throw new Error('Could not load the image');
      const saveAsync = async ({ format, compress }) => ({
        uri: inCache(format, { width, height }, width * height * compress * BYTES_A_PIXEL),
      });
      return { width, height, saveAsync, release() {} };
    },
  };
  return context;
}

export const imageManipulator = { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };

export const imageCache = {
  prefetch: async (url, { headers }) => Boolean(headers.Authorization && phone.images.add(url)),
  clearMemoryCache: async () => true,
  // As on Android, where it needs an activity.
  async clearDiskCache() {
    if (phone.appState === 'background') return false;
    phone.images.clear();
    return true;
  },
};
