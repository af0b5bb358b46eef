import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, EmptyState, QueryState, ScrollContent, StackScreen, Text } from '@/components';
import { canManageTemplate } from '@/domain/permissions';
import { joinParts } from '@/domain/text';
import { FormLoader } from '@/forms/FormLoader';
import type { RootScreenProps } from '@/navigation/routes';
import { useCurrentMember } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { ScheduleCards } from './cards/ScheduleCards';
import { getTemplateFormSource, type TemplateRow } from './templates/queries';
import { TemplateForm } from './templates/TemplateForm';
import { convertToReferenceSchedule } from './timeline';
import { useEntryCountText } from './useEntryCountText';

function ReadOnlyTemplate({ template }: { template: TemplateRow }): ReactElement {
  const { t } = useTranslation();
  const formatEntryCounts = useEntryCountText();
  return (
    <ScrollContent>
      <View>
        <Text role="heading" variant="heading">
          {template.name}
        </Text>
        <Text variant="secondary">{joinParts([template.crop, formatEntryCounts(template)])}</Text>
      </View>
      <Banner tone="info" icon="lock-outline" message={t('schedules.templates.form.readOnly')} />
      <ScheduleCards
        schedule={convertToReferenceSchedule(template)}
        timeline={{ kind: 'dayNumbers', anchorType: template.anchorType }}
      />
    </ScrollContent>
  );
}

export function TemplateFormScreen({ route }: RootScreenProps<'TemplateForm'>): ReactElement {
  const { t } = useTranslation();
  const member = useCurrentMember();
  // A role change does not unmount a form that is being edited. saveTemplate refuses instead.
  const [openingMember] = useState(member);
  const query = useLocalQuery(getTemplateFormSource, route.params);
  const title = t(route.params.templateId ? 'schedules.templates.edit' : 'schedules.templates.new');

  return (
    <FormLoader title={t('schedules.templates.view')} query={query}>
      {(source, isRemoved) => {
        if (source.type === 'visitWithoutCycle') {
          return (
            <StackScreen title={title}>
              <EmptyState
                illustration="calendar"
                title={t('schedules.useTemplate.noCycle.title')}
                message={t('schedules.templates.form.noCycle')}
              />
            </StackScreen>
          );
        }
        if (source.type === 'new' || canManageTemplate(openingMember, source.template)) {
          return <TemplateForm title={title} source={source} isRemoved={isRemoved} />;
        }
        return (
          <StackScreen title={t('schedules.templates.view')}>
            <QueryState query={query}>
              {(latest) =>
                latest.type === 'stored' && <ReadOnlyTemplate template={latest.template} />
              }
            </QueryState>
          </StackScreen>
        );
      }}
    </FormLoader>
  );
}
