import { kitchenCalls } from './kitchenCalls.js';
import { riderCalls } from './riderCalls.js';

export const calls = { ...kitchenCalls, ...riderCalls };
