import type { Problem, ProblemCode } from '@lotlap/domain';

type ApiErrorKind = 'offline' | 'unauthorised' | 'missing' | 'conflict' | 'invalid' | 'server';

function kindOf(status: number | null, problem?: Problem): ApiErrorKind {
  if (status === null) return 'offline';
  if (status === 401) return 'unauthorised';
  // A reply that is not ours came from a proxy or a Wi-Fi portal, and says nothing about the data.
  if (!problem || status >= 500 || status === 429) return 'server';
  if (status === 404 || status === 410) return 'missing';
  return status === 409 ? 'conflict' : 'invalid';
}

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** Null when no reply came. */
  readonly status: number | null;
  readonly code?: ProblemCode;
  readonly fields: Record<string, string>;

  constructor(status: number | null, problem?: Problem) {
    super(
      problem?.message ??
        (status === null
          ? 'Could not reach the server. Check your connection.'
          : `The server had a problem (${status}). Try again.`),
    );
    this.kind = kindOf(status, problem);
    this.status = status;
    this.code = problem?.code;
    this.fields = problem?.fields ?? {};
  }
}
