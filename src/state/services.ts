import { createContext } from 'react';
import { getFormatters } from '../i18n/formatters';
import type { DeviceViews } from '../services/device/views';
import type { Services } from '../services/services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);
export const DeviceViewsContext = createContext<DeviceViews | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useDeviceViews(): DeviceViews {
  return useRequiredContext(DeviceViewsContext, 'DeviceViewsContext');
}

export function useFormatters() {
  return getFormatters(useServices().locale.languageTag);
}
