import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { zMember } from '@/api/generated/zod.gen';
import type { Member, MemberRole } from '@/domain/records';

import { recordColumns } from '../columns';
import type { EntityDefinition } from '../entityDefinition';

export const members = sqliteTable('members', {
  ...recordColumns,
  clinicId: text().notNull(),
  authUid: text().notNull(),
  name: text().notNull(),
  email: text().notNull(),
  role: text().$type<MemberRole>().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
});

export const memberEntity: EntityDefinition<Member> = { table: members, apiSchema: zMember };
