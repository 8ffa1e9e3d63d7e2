import {json} from 'express';
import {createValidationError} from '../utils/ApiError.js';

/** The largest order has about 1,000, and its texts may hold more brackets. */
const MAX_BRACKET_COUNT = 20000;
const OPENING_BRACKET_PATTERN = /[[{]/g;

/** Parsed, 1 MB of empty objects takes 20 MB, so they are counted first. */
function checkBracketCount(request, response, bytes) {
  const brackets = bytes.toString('latin1').match(OPENING_BRACKET_PATTERN);
  if (brackets?.length > MAX_BRACKET_COUNT) {
    const message = `body exceeds ${MAX_BRACKET_COUNT} objects and arrays`;
    throw createValidationError([{field: '', code: 'invalid', message}]);
  }
}

export const parseJsonBody = json({limit: '1mb', verify: checkBracketCount});
