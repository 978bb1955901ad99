import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { Notice } from '../common/Notice';

export function UpdateFailureNotice(): ReactNode {
  const getFailureMessage = useFailureMessage();
  const { phase, failure } = useAppSelector((state) => state.contentUpdate);
  if (phase !== 'failed' || !failure) return null;
  return (
    <Notice tone={failure === 'offline' ? 'info' : 'warning'} text={getFailureMessage(failure)} />
  );
}
