import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';

import type {PhotoPicker, PhotoPickerResult} from '../DeviceServices';
import {parsePickerResponse} from './photoPickerResponse';

// With these options the library also re-encodes HEIC, which the server rejects, as JPEG.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1536,
  maxHeight: 1536,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

async function takePhoto(): Promise<PhotoPickerResult> {
  // On iOS the library shows a black viewfinder instead of reporting a denied permission.
  // On Android it starts the camera app, which requires no permission.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status !== RESULTS.GRANTED) {
      return {
        status: status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied',
      };
    }
  }
  return parsePickerResponse(
    await launchCamera({...PHOTO_OPTIONS, cameraType: 'front'}),
  );
}

async function pickLibraryPhoto(): Promise<PhotoPickerResult> {
  return parsePickerResponse(await launchImageLibrary(PHOTO_OPTIONS));
}

export const photoPicker: PhotoPicker = {
  pickPhoto: source => (source === 'camera' ? takePhoto() : pickLibraryPhoto()),
};
