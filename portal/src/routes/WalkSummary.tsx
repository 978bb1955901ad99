import { buildProfileGeometry } from '@vieiro/common/geo/elevationProfile';
import { checkCompostela, COMPOSTELA_MIN_KM } from '@vieiro/common/plan/compostela';
import type { PersonalRouteKind } from '@vieiro/common/plan/personalRoute';
import { sumDaysAscentM, sumDaysKm, type Walk } from '@vieiro/common/walk/days';
import { sampleElevations } from '@vieiro/common/walk/effort';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../components/Card';
import { useFormat } from '../hooks/useFormat';
import styles from './routes.module.css';

const PLOT = { left: 0, top: 4, right: 600, bottom: 90 };
const AXIS_FRACTIONS = [0, 0.5, 1];

export function WalkSummary({
  walk: { path, days },
  kind,
}: {
  walk: Walk;
  kind: PersonalRouteKind;
}): ReactNode {
  const { t } = useTranslation('routes');
  const { formatDistance, formatElevation, formatNumber } = useFormat();
  const range = { startKm: days[0]!.startKm, endKm: days.at(-1)!.endKm };
  const elevationsM = sampleElevations(path, range);
  const profile = buildProfileGeometry(elevationsM, PLOT);
  const lengthKm = sumDaysKm(days);
  const ascentM = sumDaysAscentM(days);
  const highest =
    profile && formatElevation(elevationsM.reduce((first, second) => Math.max(first, second)));
  const figures = [
    { label: t('figures.distance'), value: formatDistance(lengthKm) },
    {
      label: t(kind === 'plan' ? 'figures.days' : 'figures.stages', { count: days.length }),
      value: kind !== 'line' && formatNumber(days.length),
    },
    {
      label: t('figures.climb'),
      value: ascentM === null ? t('figures.unknown') : formatElevation(ascentM),
    },
    { label: t('figures.highest'), value: highest },
  ].filter(({ value }) => value);
  const { outcome } = checkCompostela(days);

  return (
    <Card>
      <dl className={styles.figures}>
        {figures.map(({ label, value }) => (
          <div key={label}>
            <dt className="muted small">{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      {profile && (
        <div className="stack tight">
          <svg
            className={styles.profile}
            viewBox={`0 0 ${PLOT.right} ${PLOT.bottom}`}
            preserveAspectRatio="none"
            role="img"
            aria-label={t('profileLabel', { highest })}
          >
            <path d={profile.areaPath} className={styles.profileArea} />
            {days.slice(1).map(({ startKm }) => {
              const { x, y } = profile.getPointAt(
                (startKm - range.startKm) / (range.endKm - range.startKm),
              );
              return (
                <path
                  key={startKm}
                  d={`M${x} ${y}V${PLOT.bottom}`}
                  className={styles.profileStop}
                />
              );
            })}
            <path d={profile.linePath} className={styles.profileLine} />
          </svg>
          <div className="row spread muted small" aria-hidden>
            {AXIS_FRACTIONS.map((fraction) => (
              <span key={fraction}>{formatDistance(fraction * lengthKm, 0)}</span>
            ))}
          </div>
        </div>
      )}
      {kind !== 'line' && outcome !== 'endsElsewhere' && (
        <p className="muted small">{t(`compostela.${outcome}`, { minKm: COMPOSTELA_MIN_KM })}</p>
      )}
    </Card>
  );
}
