import type { IsoDate } from '@vieiro/common/time/madrid';

export const MAX_TEXT_LENGTH = 5000;
export const MAX_PHOTO_COUNT = 10;

export type SyncState = 'local' | 'pending' | 'synced' | 'failed';

/** What the editor changes. */
export interface EntryContent {
  text: string;
  photoIds: string[];
  lat: number | null;
  lng: number | null;
  stageId: string | null;
  /** Stored with the entry, because a content update can remove the stage. */
  stageName: string | null;
}

/** What is fixed when an entry is started. */
export interface EntryIdentity {
  id: string;
  /** Null for an entry written without an account. */
  userId: string | null;
  createdAt: string;
  /** The device's date at that time; a later change of time zone does not move it. */
  localDate: IsoDate;
}

export interface DiaryEntry extends EntryIdentity {
  content: EntryContent;
  updatedAt: string;
  syncState: SyncState;
  isDeleted: boolean;
  /** This device's edit counter at the last edit. */
  deviceRevision: number;
  /** The server revision that the content is based on; 0 before the first upload. */
  serverRevision: number;
  uploadedPhotoIds: string[];
  attemptCount: number;
  lastAttemptAtMs: number;
  isConflictCopy: boolean;
}

export interface DiaryDraft extends EntryIdentity {
  content: EntryContent;
  /** The entry's content when the editor opened; null for a new entry. */
  baseContent: EntryContent | null;
}

export const EMPTY_CONTENT: EntryContent = {
  text: '',
  photoIds: [],
  lat: null,
  lng: null,
  stageId: null,
  stageName: null,
};

export function buildEntry(
  { id, userId, createdAt, localDate }: EntryIdentity,
  content: EntryContent,
): DiaryEntry {
  return {
    id,
    userId,
    createdAt,
    localDate,
    content,
    updatedAt: createdAt,
    syncState: 'local',
    isDeleted: false,
    deviceRevision: 0,
    serverRevision: 0,
    uploadedPhotoIds: [],
    attemptCount: 0,
    lastAttemptAtMs: 0,
    isConflictCopy: false,
  };
}

export function isSameContent(first: EntryContent, second: EntryContent): boolean {
  const fieldNames = Object.keys(EMPTY_CONTENT);
  return JSON.stringify(first, fieldNames) === JSON.stringify(second, fieldNames);
}

export function isBlankContent({ text, photoIds }: EntryContent): boolean {
  return text.trim() === '' && photoIds.length === 0;
}

/** A stage that was filled in automatically does not make a new entry worth keeping. */
export function hasUnsavedChanges({ content, baseContent }: DiaryDraft): boolean {
  return baseContent ? !isSameContent(content, baseContent) : !isBlankContent(content);
}

export function toDeviceDate(timeMs: number): IsoDate {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * 60_000;
  return new Date(timeMs - offsetMs).toISOString().slice(0, 10);
}
