import {companyChangeSchema} from '@routebook/domain';
import {changeCompany} from '../services/companyService.js';
import {parseInput} from '../utils/ApiError.js';

export async function patchCompany(request, response) {
  const changes = parseInput(companyChangeSchema, request.body);
  response.json(await changeCompany(request.context, request.user, changes));
}
