import type { ReactNode } from 'react';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { Screen } from '../../components/common/Screen';
import { ResourceStatusText } from '../../components/resource/ResourceStatusText';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useResourceName } from '../../hooks/useResourceName';
import { useResource } from '../../hooks/useResources';
import type { ScreenProps } from '../../navigation/screenParams';

export function ResourceScreen({ route: { params } }: ScreenProps<'Resource'>): ReactNode {
  const getResourceName = useResourceName();
  const timeMs = useCurrentTime();
  const resourceQuery = useResource(params.resourceId);
  const resource = resourceQuery.data;
  if (!resource) return <FallbackScreen query={resourceQuery} />;
  return (
    <Screen title={getResourceName(resource)}>
      <ResourceStatusText resource={resource} timeMs={timeMs} />
    </Screen>
  );
}
