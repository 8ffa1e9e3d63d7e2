import {openTestPhone} from '../../../../dev/testing/testPhone';
import {saveAccount} from '../session/accountStorage';

const MINUTE_MS = 60 * 1000;
const ACCOUNT = {
  mode: 'connected',
  serverUrl: 'https://server.test',
  user: {id: 'user'},
  token: 'token',
};

let phone;
let sockets;
let requests;

const getElapsedMinutes = method =>
  requests
    .filter(request => request.method === method)
    .map(request => request.time / MINUTE_MS);

/** A phone whose every request fails, on a fake clock that starts at 0. */
beforeEach(async () => {
  phone = await openTestPhone();
  await saveAccount(phone.adapters, ACCOUNT);
  sockets = [];
  requests = [];
  phone.adapters.socket = {
    connect() {
      sockets.push({time: Date.now(), close() {}});
      return sockets.at(-1);
    },
  };
  phone.interceptRequest = async ({method}) => {
    requests.push({method, time: Date.now()});
    throw new Error('Injected timeout');
  };
  jest.useFakeTimers({now: 0});
  await phone.restart();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(async () => {
  await phone.stop();
  jest.useRealTimers();
});

const queueChange = () => phone.stores.clientStore.saveClient({name: 'Shop'});

test('the outbox retries after 1, 5, then every 15 minutes', async () => {
  await queueChange();

  await jest.advanceTimersByTimeAsync(40 * MINUTE_MS);

  expect(getElapsedMinutes('PUT')).toEqual([0, 1, 6, 21, 36]);
});

test('a reconnect retries the outbox at once', async () => {
  await queueChange();
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  phone.controls.setOnline(false);
  phone.controls.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getElapsedMinutes('PUT')).toEqual([0, 1, 2]);
});

test('without a socket the phone pulls every minute', async () => {
  requests = [];

  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

  expect(getElapsedMinutes('GET')).toEqual([1, 2, 3]);
});

test('"Sync now" tries although the phone reports being offline', async () => {
  phone.controls.setOnline(false);
  requests = [];

  await phone.stores.syncStore.syncNow();

  expect(getElapsedMinutes('GET')).toEqual([0]);
});

test('a closed socket reconnects with a growing delay', async () => {
  for (const delayMs of [1000, 2000, 4000]) {
    sockets.at(-1).onclose();
    await jest.advanceTimersByTimeAsync(delayMs);
  }

  expect(sockets.map(socket => socket.time)).toEqual([0, 1000, 3000, 7000]);
});

test('a socket without heartbeats counts as disconnected', async () => {
  const {socket} = phone.session.syncEngine;
  sockets[0].onopen();
  expect(socket.isConnected).toBe(true);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(socket.isConnected).toBe(false);
});
