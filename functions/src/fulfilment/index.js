import { kitchenCalls } from './kitchenCalls.js';

export const calls = { ...kitchenCalls };
