import { HubError, type HubFailureKind } from '../../types/services/hub';
import { getErrorMessage } from '../../utils/errors';
import {
  formatDuration,
  formatFileSize,
  formatNumber,
} from '../../utils/formatQuantity';
import {
  LISTING_PAGE_TIMEOUT_MS,
  MAX_LISTING_BYTES,
  MAX_LISTING_PAGE_COUNT,
} from './listingLimits';

interface HubFailureText {
  title: string;
  message: string;
}

const SIGN_IN_ADVICE =
  'Inferometer does not sign in to hubs. Download the file yourself, then add it with Import, or serve it from your computer and use Direct URL.';

const TEXT_BY_KIND: Record<HubFailureKind, HubFailureText> = {
  offline: {
    title: 'You are offline',
    message: 'Connect to a network and try again. Import works offline.',
  },
  unreachable: {
    title: 'Could not reach the server',
    message: 'Check the host name and your connection, then try again.',
  },
  timeout: {
    title: 'The server took too long',
    message: `It did not answer within ${formatDuration(LISTING_PAGE_TIMEOUT_MS)}. Try again.`,
  },
  notFound: {
    title: 'Not found',
    message:
      'The hub has no such repository, branch or folder. Check the link.',
  },
  accessDenied: {
    title: 'Private or missing repository',
    message: `Check the spelling of the link. If the repository is private: ${SIGN_IN_ADVICE}`,
  },
  gated: {
    title: 'This repository is gated',
    message: `Its owner requires an account. ${SIGN_IN_ADVICE}`,
  },
  rateLimited: {
    title: 'Too many requests',
    message: 'The hub is limiting requests. Try again in a few minutes.',
  },
  serverError: {
    title: 'The hub has a problem',
    message: 'It answered with a server error. Try again later.',
  },
  notHub: {
    title: 'This is not a model hub',
    message:
      'The server has no file list at this address. If the link is to a file, use Direct URL.',
  },
  listingTooLarge: {
    title: 'Too many files to list',
    message: `The limit is ${formatNumber(MAX_LISTING_PAGE_COUNT)} pages or ${formatFileSize(MAX_LISTING_BYTES)} of listing. Paste the link of one folder, or a file's link in Direct URL.`,
  },
};

/** Returns the user-facing text for a rejection of `HubClient.listFiles`. */
export function describeHubFailure(error: unknown): HubFailureText {
  if (!(error instanceof HubError)) {
    return {
      title: 'Could not list the files',
      message: getErrorMessage(error),
    };
  }
  const text = TEXT_BY_KIND[error.kind];
  return error.retryAfterMs === null
    ? text
    : {
        ...text,
        message: `The hub is limiting requests. Try again in ${formatDuration(error.retryAfterMs)}.`,
      };
}
