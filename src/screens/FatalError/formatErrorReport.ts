import { displayName } from '../../../app.json';
import type { AppInfo } from '../../types/services/platform';
import { getErrorMessage, redactUrls } from '../../utils/errors';

export function formatErrorReport(error: unknown, appInfo: AppInfo): string {
  const stack =
    error instanceof Error && error.stack ? redactUrls(error.stack) : null;
  return [
    `${displayName} ${appInfo.version} (${appInfo.buildNumber})`,
    getErrorMessage(error),
    stack,
  ]
    .filter(Boolean)
    .join('\n\n');
}
