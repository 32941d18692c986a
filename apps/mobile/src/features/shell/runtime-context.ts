import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../services/context';
import type { Runtime } from '../../sync/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

/** Whether the phone has a network. The server may still be unreachable. */
export function useIsOnline(): boolean {
  return useStore(useRuntime().connection, (connectionType) => connectionType !== 'none');
}
