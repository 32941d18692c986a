import type { WorkspaceTransaction } from './workspace-transaction';

export interface NumberProposal {
  project_id: string;
  number: number;
}

interface ProjectNumbers {
  /** The highest number that is used, or proposed in this push. */
  highestNumber: number;
  /** Those of the proposed numbers that are used. */
  usedNumbers: Set<number>;
  assignedNumbers: number[];
}

export interface IssueNumberAllocator {
  /** Returns `proposedNumber` if it has never been used, else a number above all used and proposed ones. */
  assignNumber: (projectId: string, proposedNumber: number | undefined) => Promise<number>;
  /** Records the assigned numbers. Call once, after the last mutation. */
  saveNumbers: () => Promise<void>;
}

export function createIssueNumberAllocator(
  transaction: WorkspaceTransaction,
  proposals: readonly NumberProposal[],
): IssueNumberAllocator {
  const numbersByProjectId = new Map<string, ProjectNumbers>();

  async function loadNumbers(projectId: string): Promise<ProjectNumbers> {
    const proposedNumbers = proposals.filter(({ project_id }) => project_id === projectId).map(({ number }) => number);
    const query = transaction.sql<NumberProposal>('issue_numbers').where({ project_id: projectId });
    const usedNumbers = await query.clone().whereIn('number', proposedNumbers).pluck('number');
    const highestRow = await query.clone().orderBy('number', 'desc').first();
    return {
      highestNumber: Math.max(highestRow?.number ?? 0, ...proposedNumbers),
      usedNumbers: new Set(usedNumbers),
      assignedNumbers: [],
    };
  }

  return {
    async assignNumber(projectId, proposedNumber) {
      const numbers = numbersByProjectId.get(projectId) ?? (await loadNumbers(projectId));
      numbersByProjectId.set(projectId, numbers);
      const isFree = proposedNumber !== undefined && !numbers.usedNumbers.has(proposedNumber);
      const number = isFree ? proposedNumber : numbers.highestNumber + 1;
      numbers.highestNumber = Math.max(numbers.highestNumber, number);
      numbers.usedNumbers.add(number);
      numbers.assignedNumbers.push(number);
      return number;
    },
    async saveNumbers() {
      await transaction.flushWrites();
      for (const [projectId, { assignedNumbers }] of numbersByProjectId) {
        // Selecting from projects skips a project that the same push deleted.
        await transaction.sql.raw(
          'INSERT INTO issue_numbers (project_id, number) SELECT id, unnest(?::int[]) FROM projects WHERE id = ?',
          [assignedNumbers, projectId],
        );
      }
    },
  };
}
