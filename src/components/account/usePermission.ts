import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useRuntime } from '@/hooks/useRuntime';
import type { PermissionAccess, PermissionName } from '@/services/permissions';

type Permission = {
  /** Undefined until the system has answered. */
  access: PermissionAccess | undefined;
  requestAccess: () => void;
};

/** Re-read whenever the screen or the app regains focus, such as after a visit to Settings. */
export function usePermission(name: PermissionName): Permission {
  const { services, queryClient } = useRuntime();
  const queryKey = ['permissions', name];
  const { data: access } = useQuery({
    queryKey,
    queryFn: () => services.permissions.getAccess(name),
    enabled: useIsFocused(),
    staleTime: 0,
    meta: { isPersisted: false },
  });
  const request = useMutation({
    mutationFn: () => services.permissions.requestAccess(name),
    onSuccess: (nextAccess) => queryClient.setQueryData(queryKey, nextAccess),
  });
  return { access, requestAccess: () => request.mutate() };
}
