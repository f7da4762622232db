// The emulator can't list its projects, so those that tests open are noted in one more.
import { openDevBackend } from '../../dev/functions/devBackend.js';

const { store } = openDevBackend('demo-test-projects');

export const noteProject = (projectId) => store.set('projects', projectId, {});

export const notedProjects = async () =>
  (await store.find(store.query('projects'))).map(({ id }) => id);
