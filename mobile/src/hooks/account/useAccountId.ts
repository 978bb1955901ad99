import { selectAccount } from '../../store/accountSlice';
import { useAppSelector } from '../useAppStore';

/** The account whose data the device shows, also when its session has expired. */
export function useAccountId(): string | null {
  return useAppSelector(selectAccount)?.id ?? null;
}
