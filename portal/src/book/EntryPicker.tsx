import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../components/Field';
import { useFormat } from '../hooks/useFormat';
import styles from './book.module.css';
import type { DiaryEntry } from './queries';

interface EntryPickerProps {
  entries: DiaryEntry[];
  excludedIds: string[];
  onChange: (excludedIds: string[]) => void;
}

export function EntryPicker({ entries, excludedIds, onChange }: EntryPickerProps): ReactNode {
  const { t } = useTranslation('book');
  const { formatDateWithYear } = useFormat();
  return (
    <ul className={styles.list}>
      {entries.map(({ id, localDate, stageName, text, photos }) => (
        <li key={id}>
          <Checkbox
            checked={!excludedIds.includes(id)}
            onChange={({ target }) =>
              onChange(
                target.checked ? excludedIds.filter((other) => other !== id) : [...excludedIds, id],
              )
            }
            label={
              <span className={styles.entry}>
                <strong>
                  {[formatDateWithYear(localDate), stageName].filter(Boolean).join(' · ')}
                </strong>
                <span className={styles.excerpt}>{text}</span>
                {photos.length > 0 && (
                  <span className="muted small">{t('photoCount', { count: photos.length })}</span>
                )}
              </span>
            }
          />
        </li>
      ))}
    </ul>
  );
}
