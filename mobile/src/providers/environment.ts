import { createContext, use } from 'react';
import type { Settings } from '../config/settings';
import type { Device } from '../device/device';

export interface Environment {
  device: Device;
  settings: Settings;
}

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = use(EnvironmentContext);
  if (!environment) throw new Error('useEnvironment requires an EnvironmentContext provider');
  return environment;
}

export function useDevice(): Device {
  return useEnvironment().device;
}

export function useSettings(): Settings {
  return useEnvironment().settings;
}
