import { configureStore } from '@reduxjs/toolkit';
import { api } from '../services/endpoints';
import { connectionSlice } from './connectionSlice';
import { keptDetailsMiddleware } from './keptDetails';
import { languageSlice } from './languageSlice';
import { liveEventsMiddleware } from './liveEvents';
import { createLiveSocket } from './liveSocket';
import { outboxSlice } from './outboxSlice';
import { reachabilityMiddleware } from './reachability';
import { sessionSlice } from './sessionSlice';

/** The app's store. Thunks get `{ socket }` as their third argument. */
export function createStore() {
    const socket = createLiveSocket((action) => store.dispatch(action));
    const store = configureStore({
        reducer: {
            session: sessionSlice.reducer,
            connection: connectionSlice.reducer,
            language: languageSlice.reducer,
            outbox: outboxSlice.reducer,
            api: api.reducer,
        },
        middleware: (usual) =>
            usual({
                thunk: { extraArgument: { socket } },
                immutableCheck: false,
                serializableCheck: false,
            }).concat(api.middleware, liveEventsMiddleware, reachabilityMiddleware, keptDetailsMiddleware),
    });
    return { ...store, socket };
}
