import { useQuery } from '@tanstack/react-query';
import { History } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryView } from '../../components/States';
import { useFormat } from '../../hooks/useFormat';
import { Badge } from '../components/Badge';
import { Timestamp } from '../components/Timestamp';
import { packagesQuery } from '../queries';
import styles from './publishing.module.css';

const VERSIONS_PER_STEP = 10;

export function PackageHistory({ onRestore }: { onRestore: (version: number) => void }): ReactNode {
  const format = useFormat();
  const [listedCount, setListedCount] = useState(VERSIONS_PER_STEP);
  return (
    <QueryView query={useQuery(packagesQuery)}>
      {(packages) =>
        packages.length > 0 && (
          <Card title="Versions">
            <ol className={styles.rows}>
              {packages
                .slice(0, listedCount)
                .map(({ version, publishedAt, sizeBytes, restoredFromVersion }, index) => (
                  <li key={version} className="row spread">
                    <div>
                      <strong>Version {version}</strong>
                      {restoredFromVersion && `, restored from ${restoredFromVersion}`}
                      <p className="muted small">
                        <Timestamp value={publishedAt} /> · {format.formatSize(sizeBytes)}
                      </p>
                    </div>
                    {index === 0 ? (
                      <Badge tone="accent">Current</Badge>
                    ) : (
                      <Button
                        variant="quiet"
                        icon={History}
                        aria-label={`Restore version ${version}`}
                        onClick={() => onRestore(version)}
                      >
                        Restore
                      </Button>
                    )}
                  </li>
                ))}
            </ol>
            {packages.length > listedCount && (
              <Button
                variant="quiet"
                onClick={() => setListedCount(listedCount + VERSIONS_PER_STEP)}
              >
                Show older versions
              </Button>
            )}
          </Card>
        )
      }
    </QueryView>
  );
}
