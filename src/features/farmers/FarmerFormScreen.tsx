import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FormScreen, useConfirm, useToast } from '@/components';
import type { MemberContext } from '@/database/types';
import { getPlotGroupId } from '@/domain/farmers';
import type { Farmer } from '@/domain/records';
import { FormLoader, RemovedRecordBanner } from '@/forms/FormLoader';
import { useDraftForm } from '@/forms/useDraftForm';
import type { RootScreenProps } from '@/navigation/routes';
import { useMemberContext } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { addPlot, createFarmer, updateFarmer, type SaveFarmerResult } from './commands';
import { publishCreatedFarmer } from './createdFarmers';
import { getFarmer } from './detailQueries';
import { OrchardFields, PersonFields } from './FarmerFields';
import {
  farmerSchema,
  getNewFarmerValues,
  getStoredFarmerValues,
  type FarmerInput,
} from './farmerSchema';
import { countOutdatedPlots } from './linkedPlots';

interface FarmerFormProps {
  title: string;
  editedFarmer?: Farmer;
  /** The plot that the new plot is linked to. */
  sourcePlot?: Farmer;
  isRemoved?: boolean;
}

function FarmerForm({ title, editedFarmer, sourcePlot, isRemoved }: FarmerFormProps): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const navigation = useNavigation<RootScreenProps<'FarmerForm'>['navigation']>();
  const confirm = useConfirm();
  const showToast = useToast();
  const [defaultValues] = useState(() =>
    editedFarmer
      ? getStoredFarmerValues(editedFarmer)
      : getNewFarmerValues(context.services.createId(), sourcePlot),
  );
  const { form, handleSave } = useDraftForm({ schema: farmerSchema, defaultValues });

  async function confirmLinkedPlotUpdate(input: FarmerInput): Promise<boolean> {
    const count = await countOutdatedPlots(context, input);
    if (count === 0) return false;
    return confirm({
      title: t('farmers.plots.update.title', { count }),
      message: t('farmers.plots.update.message'),
      confirmLabel: t('farmers.plots.update.all'),
      cancelLabel: t('farmers.plots.update.one'),
    });
  }

  async function runCommand(
    input: FarmerInput,
    saveContext: MemberContext,
  ): Promise<SaveFarmerResult> {
    if (editedFarmer) {
      const updatesLinkedPlots = await confirmLinkedPlotUpdate(input);
      return updateFarmer(saveContext, input, { updatesLinkedPlots });
    }
    return sourcePlot
      ? addPlot(saveContext, sourcePlot.id, input)
      : createFarmer(saveContext, input);
  }

  function leaveForm(farmerId: string): void {
    const isOpenedFromTab = navigation.getState().index === 1;
    if (sourcePlot) navigation.replace('FarmerDetail', { farmerId });
    else if (isOpenedFromTab) navigation.popTo('Tabs', { screen: 'Farmers' });
    else navigation.goBack();
  }

  async function saveFarmer(input: FarmerInput, saveContext: MemberContext): Promise<void> {
    const result = await runCommand(input, saveContext);
    if (result === 'removed') {
      showToast(t('errors.recordRemoved'), 'danger');
    } else if (result === 'duplicate_plot_name') {
      const error = { message: 'farmers.form.duplicatePlotName' };
      form.setError('plotName', error, { shouldFocus: true });
    } else {
      showToast(t('farmers.form.saved'));
      if (!editedFarmer) publishCreatedFarmer(input.id);
      leaveForm(input.id);
    }
  }

  return (
    <FormScreen
      title={title}
      footer={
        <Button className="flex-1" label={t('common.save')} onPress={handleSave(saveFarmer)} />
      }
    >
      {isRemoved && <RemovedRecordBanner />}
      {sourcePlot ? (
        <Banner
          tone="primary"
          icon="map-plus"
          title={sourcePlot.name}
          message={t('farmers.form.plotExplanation')}
        />
      ) : (
        <PersonFields
          control={form.control}
          plotGroupId={editedFarmer ? getPlotGroupId(editedFarmer) : null}
        />
      )}
      <OrchardFields control={form.control} isAddedPlot={sourcePlot !== undefined} />
    </FormScreen>
  );
}

export function FarmerFormScreen({ route }: RootScreenProps<'FarmerForm'>): ReactElement {
  const { t } = useTranslation();
  const { farmerId, plotOfFarmerId } = route.params;
  const storedFarmerId = farmerId ?? plotOfFarmerId;
  const query = useLocalQuery(getFarmer, { farmerId: storedFarmerId ?? '' });
  if (!storedFarmerId) return <FarmerForm title={t('farmers.new')} />;

  const title = t(farmerId ? 'farmers.edit' : 'farmers.plots.add');
  return (
    <FormLoader title={title} query={query}>
      {(farmer, isRemoved) =>
        farmerId ? (
          <FarmerForm title={title} editedFarmer={farmer} isRemoved={isRemoved} />
        ) : (
          <FarmerForm title={title} sourcePlot={farmer} isRemoved={isRemoved} />
        )
      }
    </FormLoader>
  );
}
