import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, FormScreen, ListRow, useConfirm, useNotice, useToast } from '@/components';
import type { MemberContext } from '@/database/types';
import { getFarmerDisplayName } from '@/domain/farmers';
import { FormLoader, RemovedRecordBanner } from '@/forms/FormLoader';
import { useDraftForm } from '@/forms/useDraftForm';
import { useToday } from '@/hooks/useToday';
import type { RootScreenProps } from '@/navigation/routes';
import { useMemberContext } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { saveCycle } from './commands';
import { CycleFields } from './CycleFields';
import {
  cycleSchema,
  getNewCycleValues,
  getStoredCycleValues,
  type CycleInput,
} from './cycleSchema';
import { checkUpcomingLines } from './preHarvestQueries';
import { getCycleFormSource, listActiveCycles, type CycleFormSource } from './queries';

interface CycleFormProps {
  title: string;
  source: CycleFormSource;
  isRemoved: boolean;
}

function CycleForm({ title, source, isRemoved }: CycleFormProps): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showNotice = useNotice();
  const showToast = useToast();
  const today = useToday();
  const { farmer, editedCycle, latestCycle } = source;
  const [defaultValues] = useState(() =>
    editedCycle
      ? getStoredCycleValues(editedCycle)
      : getNewCycleValues(context.services.createId(), farmer, latestCycle),
  );
  const { form, handleSave } = useDraftForm({ schema: cycleSchema, defaultValues });

  async function confirmActivation(input: CycleInput): Promise<boolean> {
    const activeCycles = await listActiveCycles(context.database, [input.farmerId]);
    const previousCycle = activeCycles.find((cycle) => cycle.id !== input.id);
    if (!previousCycle) return true;
    return confirm({
      title: t('seasons.activate.title', { label: previousCycle.label }),
      message: t('seasons.activate.message', { label: input.label }),
      confirmLabel: t('seasons.activate.confirm'),
    });
  }

  /** On a small screen the form's own warning can be out of view. */
  async function reportIntervalConflicts(cycle: CycleInput): Promise<void> {
    const { conflicts } = await checkUpcomingLines(context, { cycle, today });
    if (conflicts.length === 0) return;
    const products = [...new Set(conflicts.map((conflict) => conflict.variantName))].join(', ');
    await showNotice({
      title: t('seasons.preHarvest.inside', { count: conflicts.length }),
      message: t('seasons.preHarvest.review', { products }),
    });
  }

  async function submitCycle(input: CycleInput, saveContext: MemberContext): Promise<void> {
    if (input.status === 'active' && !(await confirmActivation(input))) return;
    if ((await saveCycle(saveContext, input)) === 'removed') {
      showToast(t('errors.recordRemoved'), 'danger');
      return;
    }
    showToast(t('seasons.form.saved'));
    navigation.goBack();
    if (input.expectedHarvestDate !== editedCycle?.expectedHarvestDate) {
      await reportIntervalConflicts(input);
    }
  }

  return (
    <FormScreen
      title={title}
      footer={
        <Button className="flex-1" label={t('common.save')} onPress={handleSave(submitCycle)} />
      }
    >
      {isRemoved && <RemovedRecordBanner />}
      <ListRow
        leading={<Avatar name={farmer.name} />}
        title={getFarmerDisplayName(farmer)}
        subtitle={farmer.village}
      />
      <CycleFields control={form.control} />
    </FormScreen>
  );
}

export function CycleFormScreen({ route }: RootScreenProps<'CycleForm'>): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(getCycleFormSource, route.params);
  const title = t(route.params.cycleId ? 'seasons.edit' : 'seasons.new');
  return (
    <FormLoader title={title} query={query}>
      {(source, isRemoved) => <CycleForm title={title} source={source} isRemoved={isRemoved} />}
    </FormLoader>
  );
}
