import express from 'express';
import {createLedger} from './ledger.js';

/** Serves the six calls of the `http` connector's protocol. */
export function createProtocolApp({state, settings, requests, onChange}) {
  const ledger = createLedger(state);
  const app = express();

  function authenticate(request, response, next) {
    const {username, password} = settings.credentials;
    const token = Buffer.from(`${username}:${password}`).toString('base64');
    if (request.get('Authorization') === `Basic ${token}`) {
      next();
    } else {
      response.sendStatus(401);
    }
  }

  async function interceptRequest({method, path, query}, response, next) {
    requests.push({method, path});
    const status = await settings.interceptRequest?.({method, path, query});
    if (status) {
      response.sendStatus(status);
    } else {
      next();
    }
  }

  function sendPage(items, request, response) {
    const startIndex = Number(request.query.cursor ?? 0);
    const endIndex = startIndex + settings.pageSize;
    response.json({
      items: items.slice(startIndex, endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : null,
    });
  }

  /** Leaves `response` unanswered and closes its socket after `hangMs`. */
  function dropResponse(response) {
    const timer = setTimeout(() => response.destroy(), settings.hangMs);
    response.on('close', () => clearTimeout(timer));
  }

  function sendWriteResult(response, decision, saveRecord) {
    const {behavior, reason, ...options} = {...settings, ...decision};
    if (behavior === 'timeoutBeforeStoring') {
      dropResponse(response);
      return;
    }
    const result = saveRecord({
      ...options,
      reason: behavior === 'refuse' ? reason : null,
    });
    onChange?.();
    if (behavior === 'timeoutAfterStoring') {
      dropResponse(response);
    } else {
      response.json(result);
    }
  }

  app.use(express.json({limit: '2mb'}), interceptRequest, authenticate);

  app.get('/products', (request, response) =>
    sendPage(state.catalog.products, request, response),
  );

  app.get('/clients', (request, response) =>
    sendPage(state.catalog.clients, request, response),
  );

  app.put('/clients/:id', async (request, response) => {
    const client = {...request.body, id: request.params.id};
    const decision = {
      behavior: 'accept',
      ...(await settings.decideClient?.(client)),
    };
    sendWriteResult(response, decision, options =>
      ledger.saveClient(client, options),
    );
  });

  app.put('/orders/:id', async (request, response) => {
    const order = {...request.body, id: request.params.id};
    sendWriteResult(response, await settings.decideOrder?.(order), options =>
      ledger.saveOrder(order, options),
    );
  });

  app.get('/orders/:id', (request, response) => {
    const result = ledger.getOrderResult(request.params.id);
    response.status(result ? 200 : 404).json(result);
  });

  app.delete('/orders/:id', (request, response) => {
    const result = ledger.withdrawOrder(request.params.id);
    onChange?.();
    response.status(result ? 409 : 204).json(result);
  });

  return app;
}
