import { createStatementDocument } from '@/documents/statementDocument';
import { createStatement } from '@/domain/statements';

import { buildBill } from '../support/builders';
import { printToText } from './printing';
import { buildStatementInput } from './samples';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

test('a statement prints the opening, running and closing balances', async () => {
  expect(await printToText(createStatementDocument(buildStatementInput()))).toMatch(
    /Opening balance ₹1,170.00.*Bill GV-98 ₹1,12,500.00 ₹1,13,670.00.*Closing balance ₹1,840.00/,
  );
});

test('a period without entries says so', async () => {
  const input = { ...buildStatementInput(), statement: createStatement([], [], MARCH) };
  expect(await printToText(createStatementDocument(input))).toContain('No bills or payments');
});

test('a draft number is marked provisional', async () => {
  const draft = buildBill({ farmerId: 'farmer', issueDate: '2027-03-05' });
  const input = { ...buildStatementInput(), statement: createStatement([draft], [], MARCH) };
  expect(await printToText(createStatementDocument(input))).toContain('(provisional number)');
});
