import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { RequestError } from '../delivery/request-error';

// By default iOS hands over the original HEIC, and a 10-bit one can't be re-encoded.
const IMAGES = { mediaTypes: ['images'], preferredAssetRepresentationMode: 'compatible' };

/** At a desk, a browser's camera button would only open the same file dialog. */
export const HAS_CAMERA = Platform.OS !== 'web' || window.matchMedia('(pointer: coarse)').matches;

const assetsOf = (result) => result?.assets ?? [];

/** A 'denied' camera can be asked for again; a 'blocked' one only in the system's settings. */
const accessOf = ({ status, canAskAgain }) => (status === 'denied' && !canAskAgain ? 'blocked' : status);

export const getCameraAccess = async () => accessOf(await ImagePicker.getCameraPermissionsAsync());
export const requestCamera = async () => accessOf(await ImagePicker.requestCameraPermissionsAsync());

// Android 9 and older ask for the storage permission as well, and only as the camera opens.
function explainRefusal(error) {
  throw error.code === 'ERR_USER_REJECTED_PERMISSIONS'
    ? new RequestError({ code: 'camera_needs_storage' })
    : error;
}

export const takePicture = () => ImagePicker.launchCameraAsync(IMAGES).then(assetsOf, explainRefusal);

/** The system's picker needs no permission. */
export async function choosePictures(limit) {
  const options = { ...IMAGES, allowsMultipleSelection: limit > 1, selectionLimit: limit };
  return assetsOf(await ImagePicker.launchImageLibraryAsync(options));
}

/** What the camera returned after Android had closed the app to make room for it. */
export const takePendingPictures = async () => assetsOf(await ImagePicker.getPendingResultAsync());
