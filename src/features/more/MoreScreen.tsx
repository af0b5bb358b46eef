import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionSheet,
  LanguageChips,
  ListRow,
  ScrollContent,
  SectionHeader,
  TabScreen,
  Tag,
  Text,
  type IconName,
} from '@/components';
import { useSyncSummary } from '@/features/sync/useSyncSummary';
import { saveLanguage, useLanguage } from '@/i18n/language';
import type { TabScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/context';
import { useIsAdmin } from '@/session/hooks';

import appConfig from '../../../app.json';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

interface MenuRowProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

function MenuRow(props: MenuRowProps): ReactElement {
  return <ListRow {...props} tone="primary" hasChevron />;
}

function SyncStatusRow({ onPress }: Pick<MenuRowProps, 'onPress'>): ReactElement {
  const { t } = useTranslation();
  const summary = useSyncSummary();
  return (
    <ListRow
      icon="sync"
      tone="primary"
      title={t('sync.title')}
      accessibilityLabel={`${t('sync.title')}, ${summary.label}`}
      trailing={<Tag {...summary} />}
      hasChevron
      onPress={onPress}
    />
  );
}

function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { secureStorage } = useServices();
  const language = useLanguage();
  return (
    <View className="border-b border-outline pb-2">
      <ListRow icon="translate" tone="primary" title={t('common.language')} hasDivider={false} />
      <View className="-mt-3 pl-14">
        <LanguageChips value={language} onChange={(next) => saveLanguage(secureStorage, next)} />
      </View>
    </View>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="pt-1">
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

export function MoreScreen({ navigation }: TabScreenProps<'More'>): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [isImportMenuOpen, setIsImportMenuOpen] = useState(false);

  return (
    <TabScreen title={t('tabs.More')}>
      <ScrollContent>
        <ProfileCard />
        <Section title={t('more.sections.clinic')}>
          <MenuRow
            icon="bottle-tonic-outline"
            title={t('catalog.title')}
            onPress={() => navigation.navigate('Catalog')}
          />
          <MenuRow
            icon="playlist-check"
            title={t('schedules.templates.title')}
            onPress={() => navigation.navigate('Templates')}
          />
          <MenuRow
            icon="storefront-outline"
            title={t('clinic.title')}
            onPress={() => navigation.navigate('ClinicSettings')}
          />
          <MenuRow
            icon="account-multiple-outline"
            title={t('team.title')}
            onPress={() => navigation.navigate('Team')}
          />
        </Section>
        <Section title={t('more.sections.data')}>
          <SyncStatusRow onPress={() => navigation.navigate('SyncStatus')} />
          {isAdmin && (
            <>
              <MenuRow
                icon="history"
                title={t('sync.log.title')}
                onPress={() => navigation.navigate('SyncLog')}
              />
              <MenuRow
                icon="tray-arrow-down"
                title={t('more.import')}
                onPress={() => setIsImportMenuOpen(true)}
              />
            </>
          )}
          <MenuRow
            icon="tray-arrow-up"
            title={t('more.export')}
            onPress={() => navigation.navigate('Export')}
          />
        </Section>
        <Section title={t('more.sections.account')}>
          <LanguageRow />
          <MenuRow
            icon="lock-outline"
            title={t('auth.change.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SignOutRow />
        </Section>
        <Text variant="secondary" className="text-center">
          {t('more.version', { version: appConfig.expo.version })}
        </Text>
      </ScrollContent>
      <ActionSheet
        isOpen={isImportMenuOpen}
        onClose={() => setIsImportMenuOpen(false)}
        title={t('more.import')}
        actions={[
          {
            label: t('more.importFarmers'),
            icon: 'account-group-outline',
            onPress: () => navigation.navigate('Import', { kind: 'farmers' }),
          },
          {
            label: t('more.importCatalog'),
            icon: 'bottle-tonic-outline',
            onPress: () => navigation.navigate('Import', { kind: 'catalog' }),
          },
        ]}
      />
    </TabScreen>
  );
}
