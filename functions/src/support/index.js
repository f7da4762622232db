import { answerInput, ratingInput, reportInput } from '../domain/support/feedback.js';
import {
  customerInput,
  extensionInput,
  makeGoodInput,
  searchInput,
  statementInput,
} from '../domain/support/support.js';
import { extendWithNote, makeGoodWithNote } from './amends.js';
import { findCustomer, getCustomer, getPassStatement, getRecentBuyers } from './customers.js';
import { rateDelivery } from './ratings.js';
import { answerReport, reportProblem } from './reports.js';

const customer = ['customer'];
const kitchen = ['kitchen'];

export const calls = {
  rateDelivery: { access: customer, input: ratingInput, run: rateDelivery },
  reportProblem: { access: customer, input: reportInput, run: reportProblem },
  answerReport: { access: kitchen, input: answerInput, run: answerReport },
  findCustomer: { access: kitchen, input: searchInput, run: findCustomer },
  getRecentBuyers: { access: kitchen, run: getRecentBuyers },
  getCustomer: { access: kitchen, input: customerInput, run: getCustomer },
  getPassStatement: { access: kitchen, input: statementInput, run: getPassStatement },
  makeDeliveryGood: { access: kitchen, input: makeGoodInput, run: makeGoodWithNote },
  extendPass: { access: kitchen, input: extensionInput, run: extendWithNote },
};
