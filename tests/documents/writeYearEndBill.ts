/** Writes the HTML of a bill issued on 31 December. A test runs it with different values of TZ. */
import { createBillDocument } from '@/documents/billDocument';

import { buildBillInput } from './samples';

process.stdout.write(createBillDocument(buildBillInput({ issueDate: '2026-12-31' })).html);
