import type { Services } from '../native/services';
import { useRuntime } from './useRuntime';

export function useServices(): Services {
  return useRuntime().services;
}
