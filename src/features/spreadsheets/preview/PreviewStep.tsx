import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  ImportColumn,
  ImportProblem,
  ImportReport,
  ImportRow,
} from '@/api/generated/types.gen';
import { Button, EmptyState, PagedList, StackScreen, useConfirm } from '@/components';
import { parseApiAmount } from '@/domain/money';
import { useFormat } from '@/hooks/useFormat';

import type { ImportKind } from '../importFields';
import type { Preview } from '../useImport';
import { ColumnCard } from './ColumnCard';
import { FieldPickerSheet } from './FieldPickerSheet';
import { PreviewHeader, type PreviewTab } from './PreviewHeader';
import { ProblemCard } from './ProblemCard';
import { RowCard } from './RowCard';

type PreviewItem = ImportRow | ImportProblem | ImportColumn;

interface PreviewStepProps {
  kind: ImportKind;
  preview: Preview;
  /** True while the server applies another mapping or sheet. */
  isUpdating: boolean;
  onPickFile: () => Promise<void>;
  onColumnsChange: (columns: ImportColumn[]) => Promise<void>;
  onSheetChange: (sheetName: string) => Promise<void>;
  onConfirm: () => Promise<void>;
}

function getInitialTab({ rows, problems }: ImportReport): PreviewTab {
  if (rows.length === 0) return 'columns';
  return problems.length > 0 ? 'problems' : 'rows';
}

function getItemKey(item: PreviewItem): string {
  if ('code' in item) return `problem-${item.row}-${item.field}-${item.code}`;
  return 'status' in item ? `row-${item.row}` : `column-${item.index}`;
}

export function PreviewStep(props: PreviewStepProps): ReactElement {
  const { kind, preview, isUpdating } = props;
  const { report } = preview;
  const { newCount, invalidCount, skippedBalanceTotal } = report.summary;
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const confirm = useConfirm();
  const [tab, setTab] = useState(() => getInitialTab(report));
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);
  const importLabel = t(`spreadsheets.${kind}.import`, {
    count: newCount,
    value: formatNumber(newCount),
  });

  function confirmSkippedRows(): Promise<boolean> {
    const skippedBalance = parseApiAmount(skippedBalanceTotal);
    const sentences = [
      skippedBalance > 0 && t('spreadsheets.skip.balance', { amount: formatMoney(skippedBalance) }),
      t('spreadsheets.result.fixRows'),
    ];
    return confirm({
      title: t('spreadsheets.skip.title', {
        count: invalidCount,
        value: formatNumber(invalidCount),
      }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('spreadsheets.skip.confirm'),
    });
  }

  async function startImport(): Promise<void> {
    if (invalidCount === 0 || (await confirmSkippedRows())) await props.onConfirm();
  }

  function renderItem(item: PreviewItem): ReactElement {
    if ('code' in item) return <ProblemCard problem={item} />;
    if ('status' in item) return <RowCard kind={kind} row={item} />;
    return <ColumnCard column={item} onPress={() => setEditedColumn(item)} />;
  }

  const footerAction =
    newCount > 0
      ? { label: importLabel, onPress: startImport }
      : { label: t('spreadsheets.choose.pickFile'), onPress: props.onPickFile };

  return (
    <StackScreen
      title={t(`spreadsheets.${kind}.title`)}
      footer={<Button className="flex-1" isLoading={isUpdating} {...footerAction} />}
    >
      <PagedList<PreviewItem>
        isSpaced
        query={{ data: isUpdating ? undefined : report[tab] }}
        getKey={getItemKey}
        getItemType={() => tab}
        renderItem={renderItem}
        header={
          <PreviewHeader
            kind={kind}
            preview={preview}
            tab={tab}
            onTabChange={setTab}
            onSheetChange={props.onSheetChange}
            onPickFile={props.onPickFile}
            isUpdating={isUpdating}
          />
        }
        empty={
          tab === 'problems' ? (
            <EmptyState
              isCompact
              illustration="done"
              title={t('spreadsheets.preview.noProblems')}
            />
          ) : (
            <EmptyState isCompact illustration="search" title={t('spreadsheets.preview.noRows')} />
          )
        }
      />
      {editedColumn && (
        <FieldPickerSheet
          kind={kind}
          columns={report.columns}
          column={editedColumn}
          onChange={props.onColumnsChange}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </StackScreen>
  );
}
