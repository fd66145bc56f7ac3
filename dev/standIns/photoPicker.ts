import type {PhotoPicker} from '../../src/device/DeviceServices';
import {isPermissionGranted} from './permissions';

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    if (!isPermissionGranted('photo')) {
      return {status: 'denied'};
    }
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file
      ? {status: 'picked', photo: {file, sizeInBytes: file.size}}
      : {status: 'cancelled'};
  },
};
