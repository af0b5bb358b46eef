import { MARCH, openReportContext } from '../../../tests/support/reports';
import {
  listActiveConsultancies,
  listCollectedPayments,
  listDoneVisits,
  listFigureBills,
} from './recordQueries';

const args = { filter: { range: MARCH, memberId: null }, today: '2027-04-10', limit: 50 };

test.each([
  ['billed', ['paid', 'open', 'overdue']],
  ['outstanding', ['open', 'overdue']],
  ['overdue', ['overdue']],
  ['allTimeOutstanding', ['open', 'overdue', 'older']],
] as const)('the figure %s lists the bills %j', async (figure, expectedIds) => {
  const context = await openReportContext({
    bills: [
      { id: 'paid', issueDate: '2027-03-20', paidAmount: 1000_00 },
      { id: 'open', issueDate: '2027-03-10' },
      { id: 'overdue', issueDate: '2027-03-05', dueDate: '2027-03-20' },
      { id: 'older', issueDate: '2027-02-01', dueDate: '2027-02-20' },
      { id: 'cancelled', status: 'cancelled' },
    ],
  });
  const items = await listFigureBills(context, { ...args, figure });
  expect(items.map(({ bill }) => bill.id)).toEqual(expectedIds);
});

test.each(['field', 'call'] as const)('lists the done visits of type %s', async (visitType) => {
  const context = await openReportContext({
    visits: [{ id: 'field' }, { id: 'call', visitType: 'call' }, { status: 'planned' }],
  });
  const items = await listDoneVisits(context, { ...args, visitType });
  expect(items).toMatchObject([{ visit: { id: visitType } }]);
});

test('lists the active consultancies', async () => {
  const context = await openReportContext({ consultancies: [{ id: 'a' }, { status: 'draft' }] });
  expect(await listActiveConsultancies(context, args)).toMatchObject([
    { consultancy: { id: 'a' } },
  ]);
});

test('lists the accepted payments with the member who recorded each', async () => {
  const context = await openReportContext({
    payments: [{ recordedBy: 'b' }, { isRejected: true }],
  });
  expect(await listCollectedPayments(context, args)).toMatchObject([{ memberName: 'Bharat' }]);
});
