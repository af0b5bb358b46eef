import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import type { ImportColumn, ImportReport, ImportSummary } from '@/api/generated/types.gen';
import { useToast } from '@/components';
import { MAX_IMPORT_BYTES } from '@/domain/limits';
import { useServices } from '@/services/context';
import type { LocalFile } from '@/services/types';
import { useApi, useSyncEngine } from '@/session/hooks';

import { formatMapping, type ImportKind } from './importFields';
import { formatRequestError } from './messages';
import { sendImport, type ImportRequest } from './requests';

export interface Preview {
  file: LocalFile;
  report: ImportReport;
  /** Why the last confirmation failed. */
  errorMessage?: string;
}

export type ImportProgress =
  { phase: 'uploading'; fraction: number } | { phase: 'saving' } | { phase: 'syncing' };

export interface FileFailure {
  fileName: string;
  message: string;
  /** The file, when sending it again may succeed. */
  retryableFile: LocalFile | null;
}

type ImportState =
  | { step: 'choosing'; failure?: FileFailure }
  | { step: 'checking'; fileName: string }
  | { step: 'previewing'; preview: Preview; isUpdating?: boolean }
  | { step: 'importing'; progress: ImportProgress }
  | { step: 'finished'; summary: ImportSummary; isSynced: boolean };

interface ImportFlow {
  state: ImportState;
  pickFile: () => Promise<void>;
  checkFile: (file: LocalFile) => Promise<void>;
  changeColumns: (preview: Preview, columns: ImportColumn[]) => Promise<void>;
  changeSheet: (preview: Preview, sheetName: string) => Promise<void>;
  confirmImport: (preview: Preview) => Promise<void>;
}

function isFileRefusal(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 400 || error.status === 413);
}

/** Runs the steps of an import. The server keeps nothing between them, so each sends the file. */
export function useImport(kind: ImportKind): ImportFlow {
  const { t } = useTranslation();
  const showToast = useToast();
  const engine = useSyncEngine();
  const connection = { services: useServices(), api: useApi() };
  const [state, setState] = useState<ImportState>({ step: 'choosing' });

  function createRequest({ file, report }: Preview, columns = report.columns): ImportRequest {
    return { kind, file, sheetName: report.sheetName, mapping: formatMapping(columns) };
  }

  async function pickFile(): Promise<void> {
    const file = await connection.services.documentPicker.pickSpreadsheet();
    if (file === null) return;
    if ((file.byteCount ?? 0) <= MAX_IMPORT_BYTES) return checkFile(file);
    const message = t('errors.codes.file_too_large');
    setState({ step: 'choosing', failure: { fileName: file.name, message, retryableFile: null } });
  }

  async function checkFile(file: LocalFile): Promise<void> {
    setState({ step: 'checking', fileName: file.name });
    // The server recognises a farmer who was entered on this phone only once it has them.
    await engine.syncNow();
    try {
      const report = await sendImport(connection, { kind, file }, { isDryRun: true });
      setState({ step: 'previewing', preview: { file, report } });
    } catch (error) {
      const message = formatRequestError(t, error);
      const retryableFile = isFileRefusal(error) ? null : file;
      setState({ step: 'choosing', failure: { fileName: file.name, message, retryableFile } });
    }
  }

  async function updatePreview(preview: Preview, request: ImportRequest): Promise<void> {
    setState({ step: 'previewing', preview, isUpdating: true });
    try {
      const report = await sendImport(connection, request, { isDryRun: true });
      setState({ step: 'previewing', preview: { ...preview, report } });
    } catch (error) {
      setState({ step: 'previewing', preview });
      showToast(formatRequestError(t, error), 'danger');
    }
  }

  function showUploadProgress(fraction: number): void {
    const progress: ImportProgress =
      fraction < 1 ? { phase: 'uploading', fraction } : { phase: 'saving' };
    // axios throttles its events, so the last one can follow the reply.
    setState((current) =>
      current.step === 'importing' && current.progress.phase === 'uploading'
        ? { step: 'importing', progress }
        : current,
    );
  }

  async function confirmImport(preview: Preview): Promise<void> {
    setState({ step: 'importing', progress: { phase: 'uploading', fraction: 0 } });
    const request = createRequest(preview);
    try {
      const { summary } = await sendImport(connection, request, {
        isDryRun: false,
        skipsInvalidRows: preview.report.summary.invalidCount > 0,
        onUploadProgress: showUploadProgress,
      });
      setState({ step: 'importing', progress: { phase: 'syncing' } });
      await engine.syncNow();
      const { failure, isOnline } = engine.getState();
      setState({ step: 'finished', summary, isSynced: isOnline && failure === null });
    } catch (error) {
      const failedPreview = { ...preview, errorMessage: formatRequestError(t, error) };
      const isOutdated = error instanceof ApiError && error.code === 'import_has_problems';
      if (isOutdated) await updatePreview(failedPreview, request);
      else setState({ step: 'previewing', preview: failedPreview });
    }
  }

  return {
    state,
    pickFile,
    checkFile,
    changeColumns: (preview, columns) => updatePreview(preview, createRequest(preview, columns)),
    changeSheet: (preview, sheetName) =>
      updatePreview(preview, { kind, file: preview.file, sheetName }),
    confirmImport,
  };
}
