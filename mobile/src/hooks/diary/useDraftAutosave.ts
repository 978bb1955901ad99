import { useEffect, useRef, useState } from 'react';
import { updateDraft } from '../../offline/diaryDrafts';
import type { DiaryDraft, EntryContent } from '../../utils/diary/entry';
import { useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';

const AUTOSAVE_INTERVAL_MS = 500;

/**
 * Stores the draft every AUTOSAVE_INTERVAL_MS while `content` changes, and at once in the
 * background. Returns whether the last write failed.
 */
export function useDraftAutosave(content: EntryContent, getDraft: () => DiaryDraft): boolean {
  const { database } = useServices();
  const isForeground = useAppSelector((state) => state.device.isForeground);
  const [hasFailed, setHasFailed] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout> | null>(null);

  useEffect(() => {
    function storeDraft(): void {
      timer.current = null;
      updateDraft(database, getDraft()).then(
        () => setHasFailed(false),
        () => setHasFailed(true),
      );
    }
    // Timers stop in the background.
    if (isForeground) timer.current ??= setTimeout(storeDraft, AUTOSAVE_INTERVAL_MS);
    else storeDraft();
  }, [content, database, getDraft, isForeground]);

  useEffect(
    () => () => {
      if (timer.current) clearTimeout(timer.current);
      timer.current = null;
    },
    [],
  );
  return hasFailed;
}
