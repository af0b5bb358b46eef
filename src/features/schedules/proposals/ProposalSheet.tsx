import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, BottomSheet, Button, EmptyState, ErrorText, QueryState } from '@/components';
import { MAX_LINE_COUNT } from '@/domain/limits';
import { createEntryIdSource } from '@/domain/schedule';
import {
  appendSchedule,
  type ProposalContext,
  type ScheduleProposal,
} from '@/domain/scheduleShifts';
import { useToday } from '@/hooks/useToday';
import { useLocalQuery } from '@/store/useLocalQuery';

import type { EntryState } from '../cards/EntryRow';
import { ScheduleCards } from '../cards/ScheduleCards';
import { getProposalSource } from './queries';
import {
  getAdditionError,
  listProposedEntries,
  pickEntries,
  type ProposedEntry,
} from './selection';
import type { EditedVisit } from './types';

const EMPTY_PROPOSAL: ScheduleProposal = { lines: [], instructions: [], pastEntryCount: 0 };

interface ProposalSheetProps {
  visit: EditedVisit;
  title: string;
  subtitle: string;
  /** Every variant that `createProposal` can return. */
  variantIds: string[];
  /** Returns null while an input of the proposal is invalid. */
  createProposal: (context: ProposalContext) => ScheduleProposal | null;
  /** The ways in which the source does not fit this farmer. */
  mismatches: string[];
  emptyMessage: string;
  onClose: () => void;
  /** Controls above the preview. */
  children: ReactNode;
}

/** Previews the entries of a copied visit or a template, and adds the selected ones. */
export function ProposalSheet(props: ProposalSheetProps): ReactElement {
  const { visit, variantIds, createProposal, mismatches, onClose } = props;
  const { t } = useTranslation();
  const today = useToday();
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const source = useLocalQuery(getProposalSource, {
    variantIds,
    farmerId: visit.farmerId,
    excludedVisitId: visit.visitId,
    today,
  });

  const loadedProposal =
    source.data &&
    createProposal({
      visitDate: visit.visitDate,
      today,
      previousSchedule: source.data.runningSchedule,
      isVariantAvailable: (variantId) =>
        source.data?.availableVariantIds.includes(variantId) ?? false,
    });
  const proposal = loadedProposal ?? EMPTY_PROPOSAL;
  const entries = listProposedEntries(proposal, visit.value, choices);
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const selectedEntries = entries.filter((entry) => entry.isSelected);
  const coveredEntries = selectedEntries.filter((entry) => entry.isCovered);
  const inactiveCount = entries.filter((entry) => entry.isInactive).length;
  const addition = pickEntries(proposal, selectedEntries);
  const error = getAdditionError(visit.value, addition);

  function setSelection(entryIds: string[], isSelected: boolean): void {
    setChoices({ ...choices, ...Object.fromEntries(entryIds.map((id) => [id, isSelected])) });
  }

  function getNotice(entry: ProposedEntry | undefined): string | undefined {
    if (entry?.isDuplicate) return t('schedules.proposal.duplicate');
    return entry?.isCovered ? t('schedules.proposal.covered') : undefined;
  }

  function getEntryState({ id }: { id: string }): EntryState {
    const entry = entriesById.get(id);
    return {
      isSelected: entry?.isSelected,
      isDisabled: entry?.isInactive,
      notice: getNotice(entry),
    };
  }

  function addSelectedEntries(): void {
    setIsSubmitted(true);
    if (error !== null) return;
    visit.onChange(appendSchedule(visit.value, addition, createEntryIdSource(visit.value)));
    onClose();
  }

  const footer = entries.length > 0 && (
    <View className="flex-1 gap-2">
      {isSubmitted && error === 'empty' && (
        <ErrorText>{t('schedules.selection.required')}</ErrorText>
      )}
      {error === 'limit' && <ErrorText>{t('schedules.limit', { max: MAX_LINE_COUNT })}</ErrorText>}
      <Button
        label={t(mismatches.length > 0 ? 'schedules.proposal.addAnyway' : 'schedules.entry.add')}
        onPress={addSelectedEntries}
      />
    </View>
  );

  const preview = (
    <>
      {proposal.pastEntryCount > 0 && (
        <Banner
          tone="info"
          message={t('schedules.proposal.past', { count: proposal.pastEntryCount })}
        />
      )}
      {inactiveCount > 0 && (
        <Banner
          tone="warning"
          message={t('schedules.proposal.inactive', { count: inactiveCount })}
        />
      )}
      {coveredEntries.length > 0 && (
        <Banner
          tone="warning"
          icon="calendar-clock-outline"
          message={t('schedules.proposal.coveredCount', { count: coveredEntries.length })}
          action={{
            label: t('schedules.proposal.leaveOut'),
            onPress: () =>
              setSelection(
                coveredEntries.map((entry) => entry.id),
                false,
              ),
          }}
        />
      )}
      {loadedProposal && entries.length === 0 && (
        <EmptyState
          isCompact
          illustration="calendar"
          title={t('schedules.proposal.emptyTitle')}
          message={props.emptyMessage}
        />
      )}
      <ScheduleCards
        schedule={pickEntries(proposal, entries)}
        timeline={{ kind: 'dates', cycle: visit.cycle }}
        getEntryState={getEntryState}
        onPressEntry={(id) => setSelection([id], !entriesById.get(id)?.isSelected)}
      />
    </>
  );

  return (
    <BottomSheet
      isOpen
      title={props.title}
      subtitle={props.subtitle}
      footer={footer}
      onClose={onClose}
    >
      {mismatches.map((message) => (
        <Banner key={message} tone="danger" message={message} />
      ))}
      {props.children}
      <QueryState query={source} skeleton="cards">
        {() => preview}
      </QueryState>
    </BottomSheet>
  );
}
