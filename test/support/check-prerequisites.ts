import { getChromiumOptions } from '../../dev/server/chromium';
import { runMaintenanceQuery } from '../../dev/server/postgres';
import { exitWithError } from '../../dev/server/prerequisite-error';

try {
  await runMaintenanceQuery('SELECT 1');
  getChromiumOptions();
} catch (error) {
  exitWithError(error);
}
