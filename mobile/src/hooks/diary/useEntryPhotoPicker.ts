import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { importPhoto, recordDraftPhoto } from '../../lib/diary/photoFiles';
import { updateDraft } from '../../offline/diaryDrafts';
import { MAX_PHOTO_COUNT, type DiaryDraft } from '../../utils/diary/entry';
import { usePermission } from '../device/usePermission';
import { useServices } from '../useServices';

export type PhotoSource = 'camera' | 'photos';

export interface EntryPhotoPicker {
  addPhotos: (source: PhotoSource) => void;
  isAdding: boolean;
  hasFailed: boolean;
  /** The source that was last asked for, while its permission is refused. */
  refusedSource: PhotoSource | null;
}

export function useEntryPhotoPicker(
  getDraft: () => DiaryDraft,
  onPhotoAdded: (photoId: string) => void,
): EntryPhotoPicker {
  const services = useServices();
  const permissions = { camera: usePermission('camera'), photos: usePermission('photos') };
  const [lastSource, setLastSource] = useState<PhotoSource | null>(null);

  const addition = useMutation({
    async mutationFn(source: PhotoSource) {
      setLastSource(source);
      // Android may kill the app while the camera is open.
      await updateDraft(services.database, getDraft());
      if (!(await permissions[source].request())) return;
      const freeCount = MAX_PHOTO_COUNT - getDraft().content.photoIds.length;
      const photos = await (source === 'camera'
        ? services.photoPicker.takePhoto()
        : services.photoPicker.pickPhotos(freeCount));
      for (const photo of photos.slice(0, freeCount)) {
        const photoId = await importPhoto(services, photo);
        onPhotoAdded(photoId);
        await recordDraftPhoto(services, getDraft(), photoId);
      }
    },
  });

  return {
    addPhotos: addition.mutate,
    isAdding: addition.isPending,
    hasFailed: addition.isError,
    refusedSource: lastSource && permissions[lastSource].status === 'refused' ? lastSource : null,
  };
}
