import { getLocalDate } from '@site-inspection/domain/dates';
import { sanitizeFileName } from '@site-inspection/domain/file-names';
import { formatIssueCsv } from '@site-inspection/domain/issue-csv';
import type { Issue } from '@site-inspection/domain/records/issue';
import { useServices } from '../../services/context';
import { useAction } from '../../ui/use-action';
import { useProject } from '../projects/project-context';
import { useWorkspace } from '../workspaces/workspace-context';

/** Returns the function that shares issues as a CSV file. It needs no connection. */
export function useShareIssueCsv(): (issues: readonly Issue[]) => void {
  const { files, share, clock } = useServices();
  const { client } = useWorkspace();
  const { project, phases } = useProject();
  return useAction(async (issues: readonly Issue[]) => {
    const memberships = await client.database.fetchRecords('memberships');
    const uri = `${files.cacheDirectory}issues.csv`;
    await files.writeBytes(uri, new TextEncoder().encode(formatIssueCsv(issues, { phases, memberships })));
    const fileName = `${sanitizeFileName(project.name)} issues ${getLocalDate(clock.getTime())}.csv`;
    await share.shareFiles([{ uri, fileName }], 'text/csv');
  }).run;
}
