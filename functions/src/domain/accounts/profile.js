import * as v from 'valibot';
import { email, form, optional, text } from '../fields.js';

export const profileInput = form({
  name: v.pipe(text('your name', 60), v.regex(/\p{L}/u, 'Enter your name in letters')),
  email: optional(email),
});
