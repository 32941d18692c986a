import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import type { AccountClient } from '../../sync/account-client';
import { definePreference } from '../../sync/preferences';
import { useAccount } from '../auth/account-context';

export const LAST_PROJECT_PREFERENCE = definePreference('last-project', z.string().nullable(), null);

const restoredAccounts = new WeakSet<AccountClient>();

export function getGalleryPath(projectId: string): string {
  return `/projects/${projectId}/gallery`;
}

/** Once per launch, opens the project that was open last, unless a link opened another screen. */
export function useReopenLastProject(projects: readonly { id: string; archived: boolean }[] | undefined): void {
  const { account } = useAccount();
  const pathname = usePathname();
  useEffect(() => {
    if (!projects || restoredAccounts.has(account)) return;
    restoredAccounts.add(account);
    const lastProjectId = account.preferences.getValue(LAST_PROJECT_PREFERENCE);
    const project = projects.find(({ id, archived }) => id === lastProjectId && !archived);
    if (project && pathname === '/') router.push(getGalleryPath(project.id));
  }, [account, projects, pathname]);
}
