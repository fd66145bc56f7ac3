import type {ImagePickerResponse} from 'react-native-image-picker';

import type {PhotoPickerResult} from '../DeviceServices';

export function parsePickerResponse(
  response: ImagePickerResponse,
): PhotoPickerResult {
  if (response.didCancel) {
    return {status: 'cancelled'};
  }
  if (response.errorCode === 'permission') {
    return {status: 'denied'};
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    return {status: 'unavailable'};
  }

  // On iOS the library reports JPEG as image/jpg, which is not a registered media type.
  const type =
    !asset.type || asset.type === 'image/jpg' ? 'image/jpeg' : asset.type;
  return {
    status: 'picked',
    photo: {
      // asset.fileName is not sent: it can reveal the original's name or contain non-ASCII text.
      file: {uri: asset.uri, name: `photo.${type.split('/')[1]}`, type},
      sizeInBytes: asset.fileSize ?? 0,
    },
  };
}
