import {parsePickerResponse} from '../../src/device/native/photoPickerResponse';

const URI = 'file:///cache/picked';

test('a picked asset becomes a FormData file with its size', () => {
  const result = parsePickerResponse({
    assets: [
      {uri: URI, type: 'image/png', fileName: 'Álvarez.png', fileSize: 2048},
    ],
  });

  expect(result).toEqual({
    status: 'picked',
    photo: {
      file: {uri: URI, name: 'photo.png', type: 'image/png'},
      sizeInBytes: 2048,
    },
  });
});

test.each(['image/jpg', undefined])('type %s becomes image/jpeg', type => {
  const result = parsePickerResponse({assets: [{uri: URI, type}]});

  expect(result).toMatchObject({photo: {file: {type: 'image/jpeg'}}});
});

test('a dismissed picker is cancelled', () => {
  expect(parsePickerResponse({didCancel: true})).toEqual({status: 'cancelled'});
});

test.each([
  ['permission', 'denied'],
  ['camera_unavailable', 'unavailable'],
  ['others', 'unavailable'],
] as const)('errorCode %s is %s', (errorCode, status) => {
  expect(parsePickerResponse({errorCode})).toEqual({status});
});

test('an asset without a URI is unavailable', () => {
  expect(parsePickerResponse({assets: [{}]})).toEqual({status: 'unavailable'});
});
