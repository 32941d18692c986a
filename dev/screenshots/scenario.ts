import type { Role } from '@site-inspection/domain/permissions';
import type { PreviewPhone } from './preview-phone';

/** Each file in `scenarios/` default-exports a list of these. Each runs on its own copy of the demo. */
export interface Scenario {
  name: string;
  /** The demo account that is signed in at the start, on Projects. Null starts on Sign in. */
  role: Role | null;
  run: (phone: PreviewPhone, captureState: (stateName: string) => Promise<void>) => Promise<void>;
}
