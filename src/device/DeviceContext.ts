import {createContext, useContext} from 'react';
import type {DeviceServices} from './DeviceServices';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const deviceServices = useContext(DeviceContext);
  if (!deviceServices) {
    throw new Error('useDevice was called outside DeviceContext.');
  }
  return deviceServices;
}
