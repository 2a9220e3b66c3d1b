import { useNavigation } from '@react-navigation/native';
import type { FetchStatus } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/use-navigation';
import { checkConnection } from '../../services/api-client';
import { errorText } from '../../services/error-text';
import { RequestError } from '../../services/request-error';
import { EmptyState } from './empty-state';
import { LoadingState } from './loading-state';

/** Why a screen has nothing to show, with the next step that fits the reason. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const back = { label: t('common.goBack'), onPress: useGoBack() };
  const message = errorText(error);
  switch (error instanceof RequestError ? error.status : undefined) {
    case 401:
      return (
        <EmptyState
          icon="account-lock-outline"
          title={t('common.signIn.required')}
          action={{
            label: t('common.signIn.action'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      );
    case 403:
      return (
        <EmptyState
          icon="lock-outline"
          title={t('common.accessRefused')}
          message={t('common.accessRefusedHint')}
          action={back}
        />
      );
    // A screen's only input is its address, so a refused one is a broken link.
    case 400:
    case 404:
      return (
        <EmptyState
          icon="map-search-outline"
          title={t('common.notFound')}
          message={t('common.notFoundHint')}
          action={back}
        />
      );
    default:
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.loadFailed')}
          message={message}
          action={
            onRetry ? { label: t('common.retry'), onPress: onRetry } : back
          }
        />
      );
  }
}

export interface QueryLike<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: QueryLike<Data>;
  skeleton?: ReactNode;
  children?: (data: Data) => ReactNode;
}

/** Draws a query's data, or else its offline, error or loading state. */
export function QueryState<Data>({
  query,
  skeleton,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const retry = (): void => void query.refetch();
  if (query.data !== undefined) return children?.(query.data);
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.needsConnection')}
        message={t('common.needsConnectionHint')}
        action={{
          label: t('common.retry'),
          onPress: () => void checkConnection(),
        }}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle')
    return <ErrorState error={query.error} onRetry={retry} />;
  return <LoadingState skeleton={skeleton} />;
}
