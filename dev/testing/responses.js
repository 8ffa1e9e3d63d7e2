/** Returns the error code of a supertest response, or its status on success. */
export function getOutcome(response) {
  return response.body.error?.code ?? response.status;
}
