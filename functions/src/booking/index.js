export { calls } from './calls.js';
export { jobs } from './jobs.js';
