import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { Knex } from 'knex';
import { selectRows } from '../../database/queries';

/** Returns all content of the project, unfiltered. `transaction` makes the six queries consistent. */
export async function loadProjectContent(transaction: Knex.Transaction, projectId: string): Promise<ProjectContent> {
  return {
    phases: await selectRows(transaction, 'phases', 'project_id', [projectId]),
    photos: await selectRows(transaction, 'photos', 'project_id', [projectId]),
    markups: await selectRows(transaction, 'markups', 'project_id', [projectId]),
    issues: await selectRows(transaction, 'issues', 'project_id', [projectId]),
    issuePhotos: await selectRows(transaction, 'issue_photos', 'project_id', [projectId]),
    measurements: await selectRows(transaction, 'measurements', 'project_id', [projectId]),
  };
}
