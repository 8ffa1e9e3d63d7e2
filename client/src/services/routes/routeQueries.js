import {listWeekDates, PURCHASE_STATUSES} from '@routebook/domain';
import {clientRepository} from '../../repositories/clientRepository';
import {routeRepository} from '../../repositories/routeRepository';
import {NO_SALES, salesRepository} from '../../repositories/salesRepository';
import {visitRepository} from '../../repositories/visitRepository';

/** Stands for a client that a later page of the sync brings. */
const MISSING_CLIENT = {
  name: null,
  address: null,
  lat: null,
  lng: null,
  overdueDebt: '0.00',
};

/** Gives each of `stops` its `client`. */
export async function attachClients(connection, stops) {
  const clientsById = await clientRepository.findByIds(
    connection,
    stops.map(stop => stop.clientId),
  );
  return stops.map(stop => ({
    ...stop,
    client: clientsById.get(stop.clientId) ?? MISSING_CLIENT,
  }));
}

export async function listStoredStops(connection, {repId, date}) {
  const route = await routeRepository.findByRepAndDate(connection, repId, date);
  return route?.stops ?? [];
}

/** A route's stops, each with its `client` and the rep's sales to it that day. */
export async function listStops(connection, {repId, date}) {
  const storedStops = await listStoredStops(connection, {repId, date});
  const salesByClientId = await salesRepository.sumByClient(connection, {
    statuses: PURCHASE_STATUSES,
    startDate: date,
    endDate: date,
    repId,
  });
  return (await attachClients(connection, storedStops)).map(stop => ({
    ...stop,
    ...(salesByClientId.get(stop.clientId) ?? NO_SALES),
  }));
}

/** The dates with a route in the week of `date`. */
export function listWeekRouteDates(connection, {repId, date}) {
  const dates = listWeekDates(date);
  return visitRepository.listRouteDates(connection, {
    startDate: dates[0],
    endDate: dates[dates.length - 1],
    repId,
  });
}
