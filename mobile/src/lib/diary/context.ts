import type { QueryClient } from '@tanstack/react-query';
import type { Services } from '../../native/services';

export const DIARY_QUERY_KEY = 'diary';
export const DIARY_PHOTO_QUERY_KEY = 'diaryPhoto';

export interface DiaryContext {
  services: Services;
  queryClient: QueryClient;
}

export function invalidateDiary({ queryClient }: DiaryContext): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [DIARY_QUERY_KEY] });
}
