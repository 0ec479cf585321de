interface ErrorDescription {
  type: string;
  code?: unknown;
  stack?: string;
  cause?: ErrorDescription;
}

/**
 * The part of an error that may be logged. Messages are omitted: Drizzle's lists the query's parameters,
 * and PostgreSQL's quotes the rejected value.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { type: typeof error };
  const messageLineCount = error.message.split('\n').length;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.split('\n').slice(messageLineCount).join('\n'),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
