import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  DateRangeSheet,
  FieldFrame,
  ScrollContent,
  SectionHeader,
  SelectBox,
  StackScreen,
  Text,
  useConfirm,
} from '@/components';
import { getFinancialYearRange } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { RootScreenProps } from '@/navigation/routes';
import { useApi, useIsAdmin, useMemberContext, useSyncEngine } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { InfoRow } from './InfoRow';
import { formatRequestError } from './messages';
import { OfflineBanner } from './OfflineBanner';
import { countUnsentRecords } from './queries';
import { downloadExport } from './requests';

const SHEETS = [
  { name: 'farmers', icon: 'account-group-outline' },
  { name: 'visits', icon: 'calendar-check-outline' },
  { name: 'bills', icon: 'file-document-outline' },
  { name: 'payments', icon: 'cash' },
] as const;

export function ExportScreen({ navigation }: RootScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const context = useMemberContext();
  const api = useApi();
  const engine = useSyncEngine();
  const isAdmin = useIsAdmin();
  const today = useToday();
  const { data: unsentCount } = useLocalQuery(countUnsentRecords);
  const [range, setRange] = useState(() => getFinancialYearRange(today));
  const [isRangeOpen, setIsRangeOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function confirmMissingWork(count: number): Promise<boolean> {
    if (count === 0) return true;
    return confirm({
      title: t('spreadsheets.export.missingTitle'),
      message: t('spreadsheets.export.missing', { count }),
      confirmLabel: t('spreadsheets.export.exportAnyway'),
    });
  }

  async function shareExport(): Promise<void> {
    setErrorMessage(null);
    const { services } = context;
    await engine.syncNow();
    const missingCount = await countUnsentRecords(context);
    try {
      // The download comes first, so that nobody confirms an export that cannot be made.
      const file = await downloadExport({ services, api }, range);
      if (navigation.isFocused() && (await confirmMissingWork(missingCount))) {
        await services.sharing.shareFiles([file]);
      }
    } catch (error) {
      setErrorMessage(formatRequestError(t, error));
    }
  }

  return (
    <StackScreen
      title={t('spreadsheets.export.title')}
      footer={
        <Button
          className="flex-1"
          icon="share-variant-outline"
          label={t('spreadsheets.export.share')}
          onPress={shareExport}
        />
      }
    >
      <ScrollContent>
        <OfflineBanner />
        {errorMessage ? (
          <Banner tone="danger" title={t('spreadsheets.export.failed')} message={errorMessage} />
        ) : null}
        {unsentCount ? (
          <Banner
            tone="info"
            icon="cloud-upload-outline"
            message={t('spreadsheets.export.unsent', { count: unsentCount })}
            action={{ label: t('common.view'), onPress: () => navigation.navigate('SyncStatus') }}
          />
        ) : null}
        <FieldFrame label={t('common.dateRange.title')}>
          <SelectBox
            icon="calendar-outline"
            accessibilityLabel={t('common.dateRange.title')}
            text={format.formatDateRange(range)}
            onPress={() => setIsRangeOpen(true)}
          />
        </FieldFrame>
        <SectionHeader title={t('spreadsheets.export.contents')} />
        <Card className="gap-4">
          {SHEETS.map(({ name, icon }) => (
            <InfoRow
              key={name}
              icon={icon}
              title={t(`spreadsheets.export.sheets.${name}.title`)}
              message={t(`spreadsheets.export.sheets.${name}.message`)}
            />
          ))}
        </Card>
        <Text variant="secondary">
          {t(isAdmin ? 'spreadsheets.export.adminScope' : 'spreadsheets.export.consultantScope')}
        </Text>
      </ScrollContent>
      <DateRangeSheet
        isOpen={isRangeOpen}
        onClose={() => setIsRangeOpen(false)}
        value={range}
        onChange={setRange}
      />
    </StackScreen>
  );
}
