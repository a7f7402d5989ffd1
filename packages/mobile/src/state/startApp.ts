import { openNotebook } from '../db/openNotebook';
import { sweepPhotos } from '../notebook/photos';
import type { Services } from '../services/types';
import { bestEffort } from '../utils/bestEffort';
import { arsenalApi } from './arsenal/arsenalApi';
import { settingsApi } from './settings/settingsApi';
import { createStore, type AppStore } from './store';

/** Opens the notebook. Settings and balls, which every screen needs, are read now and stay subscribed. */
export async function startApp(services: Services): Promise<AppStore> {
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
