import type { Mutation } from '@site-inspection/domain/api/sync';
import type { Role } from '@site-inspection/domain/permissions';
import type { Edit } from './issue-events';
import type { IssueNumberAllocator } from './issue-numbers';

/** One mutation and what is needed to apply it. `time` is its corrected edit time. */
export interface MutationContext extends Edit {
  mutation: Mutation;
  role: Role;
  clientId: string;
  issueNumbers: IssueNumberAllocator;
}
