import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function openFirebase({ functionsUrl, ...options }, persistence) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app),
    functionsUrl,
  };
}
