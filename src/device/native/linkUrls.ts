import type {PlatformOSType} from 'react-native';

function stripPhoneFormatting(phone: string): string {
  return phone.replace(/[^+\d]/g, '');
}

export function buildCallUrl(phone: string): string {
  return `tel:${stripPhoneFormatting(phone)}`;
}

export function buildTextMessageUrl(phone: string): string {
  return `sms:${stripPhoneFormatting(phone)}`;
}

export function buildMapUrl(address: string, platform: PlatformOSType): string {
  const query = encodeURIComponent(address.trim().replace(/\s+/g, ' '));
  return platform === 'ios'
    ? `https://maps.apple.com/?q=${query}`
    : `geo:0,0?q=${query}`;
}
