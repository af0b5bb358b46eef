import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, FilterChips, ListRow } from '@/components';

import { listSkippedColumns, type ImportKind } from '../importFields';
import { formatProblem } from '../messages';
import { OfflineBanner } from '../OfflineBanner';
import type { Preview } from '../useImport';
import { SummaryCard } from './SummaryCard';

export type PreviewTab = 'rows' | 'problems' | 'columns';

interface PreviewHeaderProps {
  kind: ImportKind;
  preview: Preview;
  /** Blocks the controls, so that two requests never race. */
  isUpdating: boolean;
  tab: PreviewTab;
  onTabChange: (tab: PreviewTab) => void;
  onSheetChange: (sheetName: string) => void;
  onPickFile: () => Promise<void>;
}

export function PreviewHeader(props: PreviewHeaderProps): ReactElement {
  const { kind, preview, tab, onTabChange } = props;
  const { report } = preview;
  const { t } = useTranslation();
  const missingColumn = report.problems.find(({ code }) => code === 'column_missing');
  const skippedNames = listSkippedColumns(report.columns).map(
    ({ heading, letter }) => heading || t('spreadsheets.preview.column', { letter }),
  );
  const tabOptions = (['rows', 'problems', 'columns'] as const).map((value) => ({
    value,
    label: t(`spreadsheets.preview.tabs.${value}`),
    count: report[value].length,
  }));

  return (
    <View className={`gap-2.5 pb-2 ${props.isUpdating ? 'pointer-events-none' : ''}`}>
      <ListRow
        icon="file-table-outline"
        title={preview.file.name}
        subtitle={
          report.headerRow === null
            ? t('spreadsheets.preview.noHeader')
            : t('spreadsheets.preview.headerRow', { row: report.headerRow })
        }
        hasDivider={false}
        action={
          <Button
            variant="link"
            size="medium"
            label={t('spreadsheets.preview.change')}
            accessibilityLabel={t('spreadsheets.preview.pickAnother')}
            onPress={props.onPickFile}
          />
        }
      />
      {report.sheetNames.length > 1 && (
        <>
          <Banner tone="info" message={t('spreadsheets.preview.severalSheets')} />
          <FilterChips
            accessibilityLabel={t('spreadsheets.preview.sheet')}
            options={report.sheetNames.map((name) => ({ value: name, label: name }))}
            value={report.sheetName ?? ''}
            onChange={props.onSheetChange}
          />
        </>
      )}
      <OfflineBanner />
      {preview.errorMessage ? (
        <Banner
          tone="danger"
          title={preview.errorMessage}
          message={t('spreadsheets.preview.safeToRetry')}
        />
      ) : null}
      {missingColumn ? (
        <Banner tone="danger" message={formatProblem(t, missingColumn)} />
      ) : (
        <SummaryCard kind={kind} summary={report.summary} />
      )}
      {!missingColumn && skippedNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('spreadsheets.preview.skippedColumns', { names: skippedNames.join(', ') })}
          action={{ label: t('common.view'), onPress: () => onTabChange('columns') }}
        />
      )}
      <FilterChips
        accessibilityLabel={t('spreadsheets.preview.tabs.label')}
        options={tabOptions}
        value={tab}
        onChange={onTabChange}
      />
    </View>
  );
}
