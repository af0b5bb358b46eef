import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, ListRow, Skeleton, StackScreen } from '@/components';
import type { RootScreenProps } from '@/navigation/routes';
import { useIsAdmin } from '@/session/hooks';

import { ChooseFileStep } from './ChooseFileStep';
import { PreviewStep } from './preview/PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { useImport } from './useImport';

export function ImportScreen({ route }: RootScreenProps<'Import'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { state, ...flow } = useImport(kind);
  const title = t(`spreadsheets.${kind}.title`);

  // The member's role can change while the screen is open.
  if (!isAdmin) {
    return (
      <StackScreen title={title}>
        <EmptyState illustration="removed" title={t('spreadsheets.adminOnly')} />
      </StackScreen>
    );
  }

  switch (state.step) {
    case 'choosing':
      return (
        <ChooseFileStep
          kind={kind}
          failure={state.failure}
          onPickFile={flow.pickFile}
          onRetry={flow.checkFile}
        />
      );
    case 'checking':
      return (
        <StackScreen title={title}>
          <View className="px-gutter pb-2.5">
            <ListRow
              icon="file-table-outline"
              title={state.fileName}
              subtitle={t('spreadsheets.checking')}
              hasDivider={false}
            />
          </View>
          <Skeleton shape="cards" />
        </StackScreen>
      );
    case 'previewing':
      return (
        <PreviewStep
          kind={kind}
          preview={state.preview}
          isUpdating={state.isUpdating ?? false}
          onPickFile={flow.pickFile}
          onColumnsChange={(columns) => flow.changeColumns(state.preview, columns)}
          onSheetChange={(sheetName) => flow.changeSheet(state.preview, sheetName)}
          onConfirm={() => flow.confirmImport(state.preview)}
        />
      );
    case 'importing':
      return <ProgressStep kind={kind} progress={state.progress} />;
    case 'finished':
      return (
        <ResultStep
          kind={kind}
          summary={state.summary}
          isSynced={state.isSynced}
          onPickFile={flow.pickFile}
        />
      );
  }
}
