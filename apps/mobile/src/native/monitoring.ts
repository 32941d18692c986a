import { captureException, type ErrorEvent, init, setTag } from '@sentry/react-native';
import type { MonitoringService } from '../services/monitoring';

/** Without `dsn`, nothing is sent. The SDK drops events silently when Sentry is unreachable. */
export function createSentryMonitoring(dsn: string | undefined): MonitoringService {
  init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    // Breadcrumbs record URLs, console output and the labels of pressed controls.
    maxBreadcrumbs: 0,
    beforeSend: removeUserContent,
  });
  return {
    reportError: (error) => void captureException(error),
    setWorkspaceId: (workspaceId) => setTag('workspace_id', workspaceId),
  };
}

/** A library's error message can quote a row or a URL, so only the error's type and stack trace are kept. */
function removeUserContent({
  extra: _extra,
  request: _request,
  user: _user,
  message: _message,
  ...event
}: ErrorEvent): ErrorEvent {
  return {
    ...event,
    exception: { values: event.exception?.values?.map(({ value: _value, ...exception }) => exception) },
  };
}
