import { REGION } from '../functions/src/domain/deployment.js';

export const PROJECT_ID = 'demo-katori';
export const HOST = '127.0.0.1';
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, mail: 2525, app: 8081 };

export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/${REGION}`;
