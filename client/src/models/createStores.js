import {reaction} from 'mobx';
import {AdminStore} from './admin/AdminStore';
import {CatalogStore} from './catalog/CatalogStore';
import {ClientStore} from './client/ClientStore';
import {CompanyStore} from './company/CompanyStore';
import {DataFileStore} from './dataFile/DataFileStore';
import {PlanStore} from './plan/PlanStore';
import {ReportStore} from './report/ReportStore';
import {RouteBuilderStore} from './route/RouteBuilderStore';
import {RouteStore} from './route/RouteStore';
import {SalesOrderStore} from './salesOrder/SalesOrderStore';
import {SyncStore} from './sync/SyncStore';

/** Creates the stores of one `session`, loaded and following its commits. */
export async function createStores(session) {
  const stores = {
    database: session.database,
    adminStore: new AdminStore(session),
    catalogStore: new CatalogStore(session),
    clientStore: new ClientStore(session),
    companyStore: new CompanyStore(session),
    dataFileStore: new DataFileStore(session),
    planStore: new PlanStore(session),
    reportStore: new ReportStore(session),
    routeBuilderStore: new RouteBuilderStore(session),
    routeStore: new RouteStore(session),
    salesOrderStore: new SalesOrderStore(session),
    syncStore: session.syncEngine && new SyncStore(session),
  };
  const loadDocuments = () =>
    Promise.all([stores.companyStore.load(), stores.syncStore?.load()]);

  await Promise.all([loadDocuments(), stores.catalogStore.loadDefaultFilter()]);
  const dispose = reaction(
    () => session.database.version,
    () => loadDocuments().catch(session.adapters.crashReporter.reportError),
  );
  return {...stores, dispose};
}
