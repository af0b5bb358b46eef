import { randomUUID } from 'node:crypto';

import type { AnchorType } from '@/domain/records';

import type { SampleCatalog } from './catalog';
import type { Dataset } from './datasets';
import { createOp, mapValues, type SampleOp } from './ops';
import { buildProductLine, DEFOLIATION_STAGES, PRUNING_STAGES, type Stage } from './stages';

interface TemplateRow {
  name: string;
  longName: string;
  crop: string;
  anchorType: AnchorType;
  stages: Stage[];
  /** Only the consultant sees a private template. */
  isPrivate?: boolean;
}

const TEMPLATE_ROWS = {
  pomegranate: {
    name: 'Pomegranate, full season',
    longName: 'भगवा डाळिंब: पानगळीपासून काढणीपर्यंतचे संपूर्ण वेळापत्रक',
    crop: 'Pomegranate',
    anchorType: 'defoliation',
    stages: DEFOLIATION_STAGES,
  },
  grape: {
    name: 'Grape, fruit pruning',
    longName: 'निर्यातक्षम द्राक्ष: फळछाटणीनंतरचे संपूर्ण वेळापत्रक',
    crop: 'Grape',
    anchorType: 'pruning',
    stages: PRUNING_STAGES,
  },
  private: {
    name: 'First month after defoliation',
    longName: 'पानगळीनंतरच्या पहिल्या महिन्यातील फवारणी व खत व्यवस्थापन',
    crop: 'Pomegranate',
    anchorType: 'defoliation',
    stages: DEFOLIATION_STAGES.slice(0, 2),
    isPrivate: true,
  },
} satisfies Record<string, TemplateRow>;

export type SampleTemplates = Record<keyof typeof TEMPLATE_ROWS, { id: string; name: string }>;

export function buildTemplates(
  dataset: Dataset,
  catalog: SampleCatalog,
  consultantId: string,
): { templates: SampleTemplates; ops: SampleOp[] } {
  const ops: SampleOp[] = [];
  const language = dataset.hasLongNames ? 'mr' : 'en';

  const templates = mapValues(TEMPLATE_ROWS, (row: TemplateRow) => {
    const template = { id: randomUUID(), name: dataset.hasLongNames ? row.longName : row.name };
    ops.push(
      createOp(row.isPrivate ? 'consultant' : 'admin', 'scheduleTemplate', template.id, {
        name: template.name,
        crop: row.crop,
        anchorType: row.anchorType,
        ownerId: row.isPrivate ? consultantId : null,
        lines: row.stages.flatMap((stage) =>
          stage.lines.map((line) => ({
            ...buildProductLine(line, catalog),
            dayNumber: stage.firstDayNumber + line.dayOffset,
          })),
        ),
        instructions: row.stages.flatMap(({ instruction, firstDayNumber }) =>
          instruction
            ? [{ id: randomUUID(), dayNumber: firstDayNumber, text: instruction[language] }]
            : [],
        ),
      }),
    );
    return template;
  });

  return { templates, ops };
}
