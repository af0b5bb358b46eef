import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportProblem } from '@/api/generated/types.gen';
import { Card } from '@/components';

import { InfoRow } from '../InfoRow';
import { formatProblem, formatProblemLocation } from '../messages';

export function ProblemCard({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="danger">
      <InfoRow
        icon="alert-circle-outline"
        tone="danger"
        title={formatProblemLocation(t, problem)}
        message={formatProblem(t, problem)}
      />
    </Card>
  );
}
