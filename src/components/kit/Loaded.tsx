import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { describeError, useT } from '@/locales';
import { theme } from '@/theme';
import { Refusal } from '@domain/refusal';
import { Empty } from './Empty';

/** The part of a query that the kit draws. */
export interface Reading<T = unknown> {
  data: T | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

export function Spinner() {
  const t = useT();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={theme.colors.primary}
      style={{ flexGrow: 1, padding: theme.space(3) }}
    />
  );
}

/** Shows the data, or else why there is none. */
export function Loaded<T>({
  query,
  children,
}: {
  query: Reading<T>;
  children: (data: T) => ReactNode;
}) {
  const t = useT();
  const { data, error } = query;
  if (error instanceof Refusal) {
    return (
      <Empty
        icon="lock-closed-outline"
        title={t('common.noAccess')}
        text={describeError(t, error)}
      />
    );
  }
  if (data !== undefined) return children(data);
  if (!error) return <Spinner />;
  return (
    <Empty
      icon="cloud-offline-outline"
      title={t('common.notLoaded')}
      text={describeError(t, error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
