import * as v from 'valibot';
import { form, optional, requestId, text } from '../fields.js';

export const ANNOUNCEMENTS_A_DAY = 2;
export const LONGEST = { title: 60, body: 240 };

/** Where a tap on an announcement can lead, by app path. */
export const DESTINATIONS = { menu: 'Menu', buy: 'Buy pass' };

const entries = {
  title: text('the headline', LONGEST.title),
  body: text('the message', LONGEST.body),
  link: optional(v.picklist(Object.keys(DESTINATIONS), 'Choose what a tap opens')),
};

export const announcementForm = form(entries);
export const announcementInput = form({ ...entries, requestId });
