import type { ReactNode } from 'react';
import { useFailureMessage } from '../../hooks/format/useFailureMessage';
import { useAppSelector } from '../../hooks/useAppStore';
import { Notice } from '../common/Notice';

export function UpdateFailureNotice(): ReactNode {
  const getFailureMessage = useFailureMessage();
  const { phase, failure } = useAppSelector((state) => state.contentUpdate);
  if (phase !== 'failed' || !failure) return null;
  return (
    <Notice tone={failure === 'offline' ? 'info' : 'warning'} text={getFailureMessage(failure)} />
  );
}
