import { useMutation } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import { ArrowLeft, ArrowRight, ImagePlus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { api, API_URL, readData } from '../../api/client';
import { ApiError } from '../../api/errors';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { buildFormData, FileButton } from '../components/FileButton';
import { FileDropZone } from '../components/FileDropZone';
import { PHOTO_UPLOAD_KEY } from '../queries';
import { FieldError } from './fields';
import styles from './GalleryInput.module.css';

type Photo = Schemas['GalleryPhoto'];
type GalleryValues = { photos: Photo[] };

function uploadPhoto(file: File): Promise<Schemas['UploadedPhoto']> {
  return readData(
    api.POST('/editor/photos', {
      body: { file: file.name },
      bodySerializer: () => buildFormData('file', [file]),
    }),
  );
}

function validateCredits(photos: Photo[]): string | true {
  return photos.every(({ credit }) => credit.trim()) || 'Every photo needs a credit.';
}

/** A photo is uploaded when it is chosen, and joins the gallery when the form is saved. */
export function GalleryInput(): ReactNode {
  const describeError = useErrorMessage();
  const { getValues } = useFormContext<GalleryValues>();
  const { field, fieldState } = useController<GalleryValues, 'photos'>({
    name: 'photos',
    rules: { validate: validateCredits },
  });
  const photos = field.value;
  const uncreditedIndex = photos.findIndex(({ credit }) => !credit.trim());

  /** Resolves to one message for each file that was not added. */
  async function addPhotos(files: File[]): Promise<string[]> {
    const failures = [];
    for (const file of files) {
      try {
        const { url } = await uploadPhoto(file);
        const currentPhotos = getValues('photos');
        if (currentPhotos.some((photo) => photo.url === url)) {
          failures.push(`${file.name}: this photo is already in the gallery`);
        } else {
          field.onChange([...currentPhotos, { url, credit: '' }]);
        }
      } catch (error) {
        const isInvalid = error instanceof ApiError && error.status === 422;
        failures.push(`${file.name}: ${isInvalid ? error.detail : describeError(error)}`);
      }
    }
    return failures;
  }
  const upload = useMutation({ mutationKey: PHOTO_UPLOAD_KEY, mutationFn: addPhotos });

  function movePhoto(photo: Photo, newIndex: number): void {
    field.onChange(photos.filter((other) => other !== photo).toSpliced(newIndex, 0, photo));
  }

  return (
    <FileDropZone isBusy={upload.isPending} onDrop={upload.mutate}>
      <Card
        title="Photos"
        actions={
          <FileButton
            icon={ImagePlus}
            accept="image/jpeg,image/png,image/webp"
            isBusy={upload.isPending}
            onSelect={upload.mutate}
          >
            Add photos
          </FileButton>
        }
      >
        {upload.data?.map((failure) => (
          <Notice key={failure} tone="danger">
            {failure}
          </Notice>
        ))}
        {photos.length === 0 ? (
          <p className="muted">
            No photos yet. Add or drop JPEG, PNG or WebP files of up to 25 MB that you may publish.
            Their location data is removed.
          </p>
        ) : (
          <ol className={styles.gallery}>
            {photos.map((photo, index) => (
              <li key={photo.url} className="stack tight">
                <img src={API_URL + photo.url} alt={`Photo ${index + 1}`} draggable={false} />
                <TextField
                  ref={index === uncreditedIndex ? field.ref : undefined}
                  label={`Credit of photo ${index + 1}`}
                  placeholder="Author, licence"
                  value={photo.credit}
                  aria-invalid={fieldState.invalid && !photo.credit.trim()}
                  onChange={(event) =>
                    field.onChange(photos.with(index, { ...photo, credit: event.target.value }))
                  }
                />
                <div className={styles.actions}>
                  <IconButton
                    icon={ArrowLeft}
                    label={`Move photo ${index + 1} earlier`}
                    disabled={index === 0}
                    onClick={() => movePhoto(photo, index - 1)}
                  />
                  <IconButton
                    icon={ArrowRight}
                    label={`Move photo ${index + 1} later`}
                    disabled={index === photos.length - 1}
                    onClick={() => movePhoto(photo, index + 1)}
                  />
                  <IconButton
                    icon={Trash2}
                    label={`Remove photo ${index + 1}`}
                    onClick={() => field.onChange(photos.toSpliced(index, 1))}
                  />
                </div>
              </li>
            ))}
          </ol>
        )}
        <FieldError message={fieldState.error?.message} />
      </Card>
    </FileDropZone>
  );
}
