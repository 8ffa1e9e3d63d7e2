import axios from 'axios';
import {TOOLS_PATH} from './paths.js';

const client = axios.create({baseURL: TOOLS_PATH});

/** Returns `{storageId, logins, accountingBehavior}`. */
export async function fetchEnvironment() {
  return (await client.get('/environment')).data;
}

export async function saveAccountingBehavior(behavior) {
  await client.put('/accounting-behavior', {behavior});
}

export async function renderPdf(html) {
  const {data} = await client.post(
    '/pdf',
    {html},
    {responseType: 'arraybuffer'},
  );
  return new Uint8Array(data);
}
