import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api, readData } from '../api/client';
import styles from './book.module.css';
import type { DiaryEntry } from './queries';

interface CoverPreviewProps {
  title: string;
  author: string;
  dates: string;
  entries: DiaryEntry[];
}

/** Unlike an object URL, a data URL needs no revoking when it leaves the query cache. */
function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Like the PDF's cover, shows the first photo of the chosen entries. */
export function CoverPreview({ title, author, dates, entries }: CoverPreviewProps): ReactNode {
  const [path] = entries.flatMap(({ id, photos }) =>
    photos.filter(({ remoteUrl }) => remoteUrl).map((photo) => ({ id, photoId: photo.id })),
  );
  const { data: photoUrl } = useQuery({
    queryKey: ['coverPhoto', path],
    queryFn: async () =>
      path
        ? readDataUrl(
            await readData(
              api.GET('/diary/{id}/photos/{photoId}', { params: { path }, parseAs: 'blob' }),
            ),
          )
        : null,
    staleTime: Infinity,
  });
  return (
    <div className={styles.cover} aria-hidden>
      <img src={photoUrl ?? '/hills.svg'} alt="" />
      <div>
        <strong>{title}</strong>
        <span>{author}</span>
        <small>{dates}</small>
      </div>
    </div>
  );
}
