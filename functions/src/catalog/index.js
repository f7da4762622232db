import { photo } from './photoPage.js';

export const calls = {};

export const pages = { photo };
