import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { PermissionState } from '../services/device/notifier';
import { useServices } from './services';
import { useForegroundEffect } from './useForegroundEffect';

const PERMISSION_KEY = ['notificationPermission'];

/** Read on each mount and foreground, because it changes in the system's settings. */
export function useNotificationPermission(): PermissionState | undefined {
  const { notifier } = useServices();
  const { data, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifier.permissionState(),
    staleTime: 0,
  });
  useForegroundEffect(refetch);
  return data;
}

export function useRequestNotificationPermission() {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const permission = await notifier.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, permission);
    return permission;
  }, [notifier, queryClient]);
}
