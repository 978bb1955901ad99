import { getInstalledPackage, type InstalledPackage } from '../../offline/contentPackage';
import { useContentQuery } from './useContentQuery';

/** Returns null when the guide is used online, and undefined while the answer loads. */
export function useInstalledPackage(): InstalledPackage | null | undefined {
  return useContentQuery({ key: ['installedPackage'], sections: [], read: getInstalledPackage })
    .data;
}
