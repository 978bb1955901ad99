import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { useMemo, useState } from 'react';
import {
  buildCallUrl,
  buildDirectionsUrl,
  buildWebsiteUrl,
  formatPhone,
} from '../../utils/resourceLinks';
import { useServices } from '../useServices';

export interface ResourceLinks {
  callPhone: (phone: string) => void;
  openDirections: (destination: Coordinate) => void;
  openWebsite: (website: string) => void;
  /** The last link that no app on the phone could open; LinkFailureSheet shows it. */
  failedTarget: string | null;
  clearFailure: () => void;
}

/** Hands a call, directions or a website over to the phone's own apps. */
export function useResourceLinks(): ResourceLinks {
  const { links, device } = useServices();
  const [failedTarget, setFailedTarget] = useState<string | null>(null);

  return useMemo(() => {
    function openUrl(url: string, target: string): void {
      links.openUrl(url).catch(() => setFailedTarget(target));
    }

    return {
      callPhone: (phone) => openUrl(buildCallUrl(phone), formatPhone(phone)),
      openDirections: ({ lat, lng }) =>
        openUrl(buildDirectionsUrl({ lat, lng }, device.platform), `${lat}, ${lng}`),
      openWebsite: (website) => openUrl(buildWebsiteUrl(website), website),
      failedTarget,
      clearFailure: () => setFailedTarget(null),
    };
  }, [device.platform, failedTarget, links]);
}
