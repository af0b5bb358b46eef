import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  Illustration,
  ScrollContent,
  StackScreen,
  Text,
  useToast,
} from '@/components';
import { useServices } from '@/services/context';
import type { LocalFile } from '@/services/types';
import { useApi } from '@/session/hooks';

import type { ImportKind } from './importFields';
import { InfoRow } from './InfoRow';
import { formatRequestError } from './messages';
import { OfflineBanner } from './OfflineBanner';
import { downloadTemplate } from './requests';
import type { FileFailure } from './useImport';

interface ChooseFileStepProps {
  kind: ImportKind;
  failure?: FileFailure;
  onPickFile: () => Promise<void>;
  onRetry: (file: LocalFile) => Promise<void>;
}

export function ChooseFileStep(props: ChooseFileStepProps): ReactElement {
  const { kind, failure, onPickFile, onRetry } = props;
  const { t } = useTranslation();
  const showToast = useToast();
  const services = useServices();
  const api = useApi();
  const retryableFile = failure?.retryableFile;

  async function shareTemplate(): Promise<void> {
    try {
      await services.sharing.shareFiles([await downloadTemplate({ services, api }, kind)]);
    } catch (error) {
      showToast(formatRequestError(t, error), 'danger');
    }
  }

  return (
    <StackScreen
      title={t(`spreadsheets.${kind}.title`)}
      footer={
        <Button
          className="flex-1"
          icon="file-upload-outline"
          label={t('spreadsheets.choose.pickFile')}
          onPress={onPickFile}
        />
      }
    >
      <ScrollContent>
        <OfflineBanner />
        {failure ? (
          <Banner
            tone="danger"
            icon="file-alert-outline"
            title={failure.fileName}
            message={failure.message}
            action={
              retryableFile
                ? { label: t('common.retry'), onPress: () => onRetry(retryableFile) }
                : undefined
            }
          />
        ) : (
          <View className="items-center gap-1">
            <Illustration name={kind} size={120} />
            <Text role="heading" variant="heading" className="text-center">
              {t(`spreadsheets.${kind}.heading`)}
            </Text>
          </View>
        )}
        <Button
          variant="outlined"
          size="medium"
          icon="download-outline"
          label={t('spreadsheets.choose.getTemplate')}
          onPress={shareTemplate}
        />
        <Card className="gap-4">
          <InfoRow
            icon="file-table-outline"
            title={t('spreadsheets.choose.fileTitle')}
            message={t('spreadsheets.choose.fileMessage')}
          />
          <InfoRow
            icon="table-column"
            title={t(`spreadsheets.${kind}.columnsTitle`)}
            message={t(`spreadsheets.${kind}.columnsMessage`)}
          />
          <InfoRow
            icon="eye-check-outline"
            title={t('spreadsheets.choose.previewTitle')}
            message={t('spreadsheets.choose.previewMessage')}
          />
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
