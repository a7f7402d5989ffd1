import { openNotebook } from '../db/openNotebook';
import { sweepPhotos } from '../notebook/photos';
import type { Services } from '../services/types';
import { bestEffort } from '../utils/bestEffort';
import { arsenalApi } from './arsenal/arsenalApi';
import { settingsApi } from './settings/settingsApi';
import { createStore, type AppStore } from './store';

const started = new WeakMap<Services, Promise<AppStore>>();

/** Opens the notebook. Settings and balls, which every screen needs, are read now and stay subscribed. */
async function start(services: Services): Promise<AppStore> {
    const notebook = { ...services, db: await openNotebook(await services.openDatabase()) };
    const store = createStore(notebook);
    await Promise.all([
        store.dispatch(settingsApi.endpoints.settings.initiate()).unwrap(),
        store.dispatch(arsenalApi.endpoints.balls.initiate()).unwrap(),
    ]);
    void bestEffort(sweepPhotos(notebook));
    void bestEffort(services.files.clearShared());
    return store;
}

/** Starts once, however often Android mounts the app again: the one connection must keep its one queue. */
export function startApp(services: Services): Promise<AppStore> {
    const store = started.get(services) ?? start(services);
    started.set(services, store);
    store.catch(() => started.delete(services));
    return store;
}
