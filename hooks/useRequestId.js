import { randomUUID } from 'expo-crypto';
import { useReducer } from 'react';

const fresh = () => randomUUID();

/** `[requestId, renew]`: the id stays the same across retries. Renew it to ask for something new. */
export const useRequestId = () => useReducer(fresh, null, fresh);
