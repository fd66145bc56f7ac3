import {
  buildCallUrl,
  buildMapUrl,
  buildTextMessageUrl,
} from '../../src/device/native/linkUrls';

test('a call URL keeps only the plus sign and the digits', () => {
  expect(buildCallUrl('+1 (303) 555-0142')).toBe('tel:+13035550142');
});

test('a text message URL uses the sms scheme', () => {
  expect(buildTextMessageUrl('+13035550142')).toBe('sms:+13035550142');
});

test('an iOS map URL escapes reserved characters in the address', () => {
  expect(buildMapUrl('5th & Main #2', 'ios')).toBe(
    'https://maps.apple.com/?q=5th%20%26%20Main%20%232',
  );
});

test('an Android map URL joins a multiline address', () => {
  expect(buildMapUrl('1 Fairway Dr\nDenver ', 'android')).toBe(
    'geo:0,0?q=1%20Fairway%20Dr%20Denver',
  );
});
