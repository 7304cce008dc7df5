import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ScreenHeader } from '../Headers';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';

interface ItemQueryViewProps<Data> {
  /** Its data is null when the item does not exist. */
  query: UseQueryResult<Data | null>;
  /** Keeps the first data, so that a refetch cannot reset a form or replace it with an error. */
  isFrozen?: boolean;
  children: (data: Data) => ReactNode;
}

/** The loading, error and not-found states of a screen about one item. It closes when the item is deleted. */
export function ItemQueryView<Data>({ query, isFrozen, children }: ItemQueryViewProps<Data>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // The last data stays visible during the closing transition.
  const [shownData, setShownData] = useState(query.data);
  if (query.data && query.data !== shownData && !(isFrozen && shownData)) setShownData(query.data);
  const wasDeleted = query.data === null && !!shownData;

  useEffect(() => {
    if (wasDeleted && isFocused) navigation.goBack();
  }, [wasDeleted, isFocused, navigation]);

  if (shownData && (isFrozen || !query.isError)) return children(shownData);
  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={query}>
        {() => (
          <EmptyState icon="search" title={t('items.notFoundTitle')} message={t('items.notFoundMessage')}>
            <Button label={t('items.goBack')} onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
