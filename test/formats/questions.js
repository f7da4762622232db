import { LOGINS } from '../../dev/logins.js';

const { customer, kitchen: operator, rider } = LOGINS;

/** Makes every call that a screen makes on opening, and gives the answers by name. */
export async function askAsScreensDo({ all, callAs }) {
  const [pass] = await all('passes', { userId: customer.uid, type: 'salad' });
  const [creditNote] = await all('creditNotes');
  const questions = {
    countAudience: [operator],
    countBowlsAhead: [operator],
    countMyDrops: [rider],
    getCreditNotePdf: [customer, { creditNoteId: creditNote.id }],
    getCustomer: [operator, { customerId: customer.uid }],
    getKitchenFigures: [operator],
    getPassStatement: [operator, { passId: pass.id }],
    getRecentBuyers: [operator],
    getSales: [operator, { month: '2027-01' }],
    listStaff: [operator],
    listStaffActions: [operator],
    previewDeletion: [customer],
    printPrepSheet: [operator, { date: '2027-01-07' }],
  };
  const answers = {};
  for (const [name, [{ uid }, data = {}]] of Object.entries(questions)) {
    answers[name] = await callAs(uid)(name, data);
  }
  return answers;
}
