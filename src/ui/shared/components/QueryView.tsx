import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isClientError } from '@data/api/ApiError';
import { formatError } from '@ui/shared/i18n/formatText';
import { useAppNavigation } from '@ui/shared/routes';

import { Column } from './Flex';
import { ScrollBody } from './ScrollBody';
import { StateView } from './StateView';

type QueryFallbackProps = { query: UseQueryResult<unknown>; skeleton: ReactNode };

type QueryViewProps<Data> = {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
};

/** Renders cached data for as long as the server has not refused the query. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && !isClientError(query.error)) {
    return children(query.data);
  }
  return (
    <ScrollBody>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollBody>
  );
}

/** The loading, offline and error states of a query without data. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const retryAction = { label: t('common.tryAgain'), onPress: query.refetch };
  const backAction = { label: t('common.goBack'), onPress: navigation.goBack };

  if (query.isPaused) {
    return (
      <StateView
        icon="cloud-off-outline"
        title={t('connection.offline')}
        message={t('connection.offlineHint')}
      />
    );
  }
  if (isClientError(query.error)) {
    return (
      <StateView
        icon="lock-outline"
        title={t('connection.unavailable')}
        message={formatError(t, query.error)}
        action={query.error.status === 404 && navigation.canGoBack() ? backAction : retryAction}
      />
    );
  }
  // A retry resets the status, and the card would alternate with the skeleton.
  if (query.isError || query.isFetchedAfterMount) {
    return (
      <StateView
        icon="wifi-alert"
        title={t('connection.loadFailed')}
        message={t('connection.loadFailedHint')}
        action={{ ...retryAction, isBusy: query.isFetching }}
      />
    );
  }
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {skeleton}
    </Column>
  );
}
