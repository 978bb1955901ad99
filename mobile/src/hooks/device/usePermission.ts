import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { PermissionName, PermissionStatus } from '../../native/services';
import { useServices } from '../useServices';

export interface Permission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt if it can, and resolves to whether the permission is granted. */
  request: () => Promise<boolean>;
}

/** The status is read again when the app returns to the foreground, as after a visit to settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.getStatus(name),
    staleTime: 0,
  });
  const request = useCallback(async () => {
    const result = await permissions.request(name);
    await queryClient.cancelQueries({ queryKey: ['permission', name] });
    queryClient.setQueryData(['permission', name], result);
    return result === 'granted';
  }, [name, permissions, queryClient]);
  return { status, request };
}
