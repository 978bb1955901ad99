import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, View } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import { STARTUP_QUERY_KEY } from '../../lib/createQueryClient';
import { defineStyles, useTheme } from '../../styles/theme';
import { FatalErrorView } from './FatalErrorView';

/** Renders `children` once the runtime has started. If that or a render fails, 112 stays in reach. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const runtime = useRuntime();
  const styles = useStyles();
  const { scheme } = useTheme();
  const startup = useQuery({
    queryKey: [STARTUP_QUERY_KEY],
    queryFn: () => runtime.start().then(() => true),
  });
  return (
    <View style={styles.root}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {startup.isError && <FatalErrorView onRetry={() => void startup.refetch()} />}
      {startup.isSuccess && (
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <FatalErrorView onRetry={() => resetErrorBoundary()} />
          )}
        >
          {children}
        </ErrorBoundary>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
