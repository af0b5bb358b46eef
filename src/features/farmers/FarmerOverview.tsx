import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Chip, Text } from '@/components';
import { joinParts } from '@/domain/text';
import type { OutstandingSummary } from '@/features/bills/queries';
import { CurrentSeasonCard } from '@/features/seasons/CurrentSeasonCard';
import { PreHarvestWarning } from '@/features/seasons/PreHarvestWarning';

import type { FarmerDetail } from './detailQueries';
import { FarmerProfile } from './FarmerProfile';
import { ConsultancyFigure, OutstandingFigure } from './FigureCards';
import type { FarmerRow } from './listQueries';
import { NotesCard } from './NotesCard';

function LinkedPlots({ plots }: { plots: FarmerRow[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="-my-1 flex-row flex-wrap items-center gap-x-2">
      <Text variant="secondary">{t('farmers.plots.other', { count: plots.length })}</Text>
      {plots.map((plot) => (
        <Chip
          key={plot.id}
          icon="map-outline"
          trailingIcon="chevron-right"
          label={joinParts([
            plot.plotName || t('farmers.plots.unnamed'),
            plot.crop,
            plot.archived && t('farmers.archived'),
          ])}
          onPress={() =>
            navigation.dispatch(StackActions.replace('FarmerDetail', { farmerId: plot.id }))
          }
        />
      ))}
    </View>
  );
}

interface FarmerOverviewProps {
  detail: FarmerDetail;
  /** Undefined while loading. */
  outstanding: OutstandingSummary | undefined;
  onShowBills: () => void;
}

/** The part of Farmer Detail above the records. */
export function FarmerOverview({
  detail,
  outstanding,
  onShowBills,
}: FarmerOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { farmer, activeCycle, activeConsultancy, linkedPlots } = detail;
  const farmerId = farmer.id;
  return (
    <>
      {farmer.archived && (
        <Banner tone="warning" icon="archive-outline" message={t('farmers.archive.banner')} />
      )}
      <FarmerProfile farmer={farmer} />
      {linkedPlots.length > 0 && <LinkedPlots plots={linkedPlots} />}
      {activeCycle && <CurrentSeasonCard cycle={activeCycle} />}
      {activeCycle?.expectedHarvestDate ? <PreHarvestWarning cycle={activeCycle} /> : null}
      {!activeCycle && !farmer.archived && (
        <Banner
          tone="primary"
          icon="sprout-outline"
          title={t('seasons.none.title')}
          message={t('seasons.none.message')}
          action={{
            label: t('seasons.none.action'),
            onPress: () => navigation.navigate('CycleForm', { farmerId }),
          }}
        />
      )}
      <View className="flex-row gap-2.5">
        <ConsultancyFigure
          farmerId={farmerId}
          isArchived={farmer.archived}
          summary={activeConsultancy}
        />
        <OutstandingFigure summary={outstanding} onPress={onShowBills} />
      </View>
      <NotesCard notes={farmer.notes} />
    </>
  );
}
