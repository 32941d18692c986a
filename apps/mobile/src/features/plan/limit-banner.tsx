import { LIMIT_ERROR_CODES } from '@site-inspection/domain/plan-limits';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { ERROR_MESSAGES } from '../../ui/error-messages';

const LIMIT_REMEDIES: Partial<Record<string, string>> = {
  workspace_limit: 'With Pro on this one, you can create more.',
  member_limit: 'Remove a member or an invitation, or get Pro.',
  project_limit: 'Archive a finished one in its Project settings, or get Pro.',
  link_limit: 'Revoke one that is no longer needed, or get Pro.',
};

/** Names the limit that opened Plan, and the ways past it. Renders nothing if `reason` is no limit's error code. */
export function LimitBanner({ reason }: { reason: string | undefined }): ReactNode {
  const code = Object.values(LIMIT_ERROR_CODES).find((limitCode) => limitCode === reason);
  return code && <Banner icon={Gauge} tone="warning" title={ERROR_MESSAGES[code]} message={LIMIT_REMEDIES[code]} />;
}
