import {FirebaseError} from 'firebase/app';
import {type Functions, type FunctionsError, httpsCallable} from 'firebase/functions';

export async function callFunction<Response = void>(
  functions: Functions,
  name: string,
  request: object = {},
  timeoutMs?: number,
): Promise<Response> {
  const response = await httpsCallable<object, Response>(functions, name, {timeout: timeoutMs})(
    request,
  );
  return response.data;
}

/** Returns `details.reason` of a callable's refusal, or null for any other error. */
export function getRefusalReason(error: unknown): string | null {
  if (!(error instanceof FirebaseError)) return null;
  const details = (error as FunctionsError).details as {reason?: string} | undefined;
  return details?.reason ?? null;
}
