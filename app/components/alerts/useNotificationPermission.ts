import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  notificationPermission,
  requestNotificationPermission,
} from '../../device/notifications';
import type { NotificationPermission } from '../../device/types';

const PERMISSION_KEY = ['notificationPermission'];

interface PermissionState {
  permission: NotificationPermission | undefined;
  ask(): Promise<void>;
}

/** A query, so that every banner agrees and a return from the system's settings reads it again. */
export default function useNotificationPermission(): PermissionState {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: notificationPermission,
    staleTime: 0,
  });

  async function ask(): Promise<void> {
    const answer = await requestNotificationPermission();
    queryClient.setQueryData(PERMISSION_KEY, answer);
  }
  return { permission: data, ask };
}
