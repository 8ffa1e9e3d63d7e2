import {idSchema} from '@routebook/domain';
import {z} from 'zod';
import {parseInput} from '../utils/ApiError.js';

const pathSchema = z.object({id: idSchema});

export function parsePathId(request) {
  return parseInput(pathSchema, request.params).id;
}
