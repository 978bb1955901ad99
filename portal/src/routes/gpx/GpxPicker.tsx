import { useMutation } from '@tanstack/react-query';
import { decodeGeometry } from '@vieiro/common/geo/coordinates';
import { GALICIA_CORNERS } from '@vieiro/common/geo/outline';
import { latLngBounds } from 'leaflet';
import { FileUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ErrorNotice, Notice } from '../../components/Notice';
import styles from '../routes.module.css';
import type { DraftProps } from '../useRouteDraft';
import { GpxError, MAX_GPX_SIZE_MB } from './gpxError';
import { readGpxInWorker } from './readGpxInWorker';

function isOutsideGalicia(geometry: string): boolean {
  const bounds = latLngBounds(GALICIA_CORNERS);
  return !decodeGeometry(geometry).some((point) => bounds.contains(point));
}

export function GpxPicker({
  draft,
  updateDraft,
  onReadName,
}: DraftProps & { onReadName: (name: string) => void }): ReactNode {
  const { t } = useTranslation(['routes', 'common']);
  const reading = useMutation({ mutationFn: readGpxInWorker });
  const { data: line, error } = reading;
  const action = t(draft.customGeometry ? 'gpx.replace' : 'gpx.choose');

  /** The callback of `mutate` runs only for the latest file, so a slower one cannot replace it. */
  function loadFile(file: File): void {
    reading.mutate(file, {
      onSuccess: ({ name, geometry, profile }) => {
        updateDraft({ customGeometry: geometry, customProfile: profile });
        onReadName(name || file.name.replace(/\.gpx$/i, ''));
      },
    });
  }

  return (
    <Card>
      <label className={styles.dropZone}>
        <FileUp size={32} />
        <strong>{reading.isPending ? t('common:loading') : action}</strong>
        <span className="muted small">{t('gpx.hint', { size: MAX_GPX_SIZE_MB })}</span>
        {/* No `accept`: iOS then disables GPX files, whose type it does not know. */}
        <input
          type="file"
          onChange={({ target }) => {
            if (target.files?.[0]) loadFile(target.files[0]);
            target.value = '';
          }}
        />
      </label>
      {error instanceof GpxError ? (
        <Notice tone="danger">
          {t(`gpx.problems.${error.problem}`, { size: MAX_GPX_SIZE_MB })}
        </Notice>
      ) : (
        <ErrorNotice error={error} />
      )}
      {line && <Notice tone="success">{t('gpx.loaded', { name: reading.variables.name })}</Notice>}
      {line && line.gapCount > 0 && <Notice tone="warning">{t('gpx.gaps')}</Notice>}
      {line && isOutsideGalicia(line.geometry) && (
        <Notice tone="warning">{t('gpx.outside')}</Notice>
      )}
    </Card>
  );
}
