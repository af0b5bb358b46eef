import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, QueryState, StackScreen } from '@/components';
import { useMemberContext } from '@/session/hooks';
import type { LocalQuery } from '@/store/useLocalQuery';
import { discardDraft } from '@/sync/drafts';

import { getDraftKey } from './formDrafts';

/** The draft of a removed record can never be saved, so leaving its screen deletes it. */
export function useOrphanedDraftCleanup(isOrphaned: boolean): void {
  const context = useMemberContext();
  const navigation = useNavigation();
  const { name, params = {} } = useRoute();
  const draftKey = getDraftKey(name, params);
  useEffect(() => {
    if (!isOrphaned) return undefined;
    return navigation.addListener('beforeRemove', () => {
      discardDraft(context, draftKey).catch(console.error);
    });
  }, [context, draftKey, isOrphaned, navigation]);
}

interface FormLoaderProps<Data> {
  title: string;
  /** The records that the form starts from. Null means that they are gone. */
  query: LocalQuery<Data | null>;
  /** `isRemoved` is true when the records went away after the form opened. */
  children: (data: Data, isRemoved: boolean) => ReactElement;
}

/** Mounts a form on the first result of `query`, and keeps it mounted whatever follows. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactElement {
  const [firstData, setFirstData] = useState<Data | null>(null);
  if (firstData === null && query.data) setFirstData(query.data);
  useOrphanedDraftCleanup(firstData === null && query.data === null);

  if (firstData !== null) return children(firstData, query.data === null);
  return (
    <StackScreen title={title}>
      <QueryState query={query} skeleton="form">
        {() => null}
      </QueryState>
    </StackScreen>
  );
}

export function RemovedRecordBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner tone="danger" title={t('common.removed.title')} message={t('errors.recordRemoved')} />
  );
}
