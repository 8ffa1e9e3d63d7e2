/** Logs one line per request, without its headers, query or body. */
export function logRequest(request, response, next) {
  const startTime = performance.now();
  const {method, path} = request;
  response.once('finish', () => {
    request.context.logger.info(
      {
        method,
        path,
        status: response.statusCode,
        errorCode: response.locals.errorCode,
        userId: request.user?.id,
        durationMs: Math.round(performance.now() - startTime),
      },
      'Request handled',
    );
  });
  next();
}
