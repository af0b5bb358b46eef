import type { MemberContext } from '@/database/types';
import { runWrite, type Writer } from '@/sync/writer';

/** runWrite for the records that the server lets only an admin change. */
export function runAdminWrite<Result>(
  context: MemberContext,
  work: (writer: Writer) => Promise<Result>,
): Promise<Result> {
  return runWrite(context, async (writer) => {
    const member = await writer.find('member', context.memberId);
    // The member's row is absent until the first pull delivers it. The server checks the role too.
    if (member !== null && member.role !== 'admin') {
      throw new Error(`This write requires role admin, and the member has role ${member.role}.`);
    }
    return work(writer);
  });
}
