// Names close to the longest that each form accepts.
const FIRST_NAME = 'લક્ષ્મીનારાયણપ્રસાદ';
const NAME = `${FIRST_NAME} ઘનશ્યામભાઈ Brahmbhatt-Chaturvedi`;
const ADDRESS = {
  label: 'મુખ્ય કાર્યાલય (Annexe)',
  line1: 'શ્રી સ્વામિનારાયણ Corporate Business Park, Tower B, opposite the Rajpath Club gate',
  floorDesk: 'ચૌદમો માળ, Accounts Receivable, beside the boardroom',
};
const DISHES = {
  salad: 'ફણગાવેલા મગ અને Pomegranate Kachumber with Mint',
  fruit: 'સીતાફળ અને Mahabaleshwar Strawberry Celebration',
};
const PASSES = { salad: 'શિયાળુ Salad Celebration Pass', fruit: 'મોસમી ફળોનો Afternoon Special' };

const RENAMINGS = {
  users: () => ({ name: NAME, email: 'lakshminarayanprasad.brahmbhatt@accounts.example.com' }),
  addresses: () => ADDRESS,
  menuItems: ({ type }) => ({ name: DISHES[type] }),
  passProducts: ({ type }) => ({ name: PASSES[type] }),
  passes: ({ type }) => ({ name: PASSES[type] }),
  payments: ({ product }) => ({ 'product.name': PASSES[product.type] }),
  invoices: ({ item }) => ({ 'item.name': PASSES[item.type], 'buyer.name': NAME }),
  reports: () => ({ firstName: FIRST_NAME }),
  deliveries: ({ type, address, dish, riderName }) => ({
    firstName: FIRST_NAME,
    address: { ...address, ...ADDRESS },
    ...(dish && { 'dish.name': DISHES[type] }),
    ...(riderName && { riderName: FIRST_NAME }),
  }),
};

/** Gives every person, address, dish and pass a long name, partly in Gujarati. */
export async function lengthenNames(kitchen) {
  for (const [collection, rename] of Object.entries(RENAMINGS)) {
    const records = await kitchen.all(collection);
    await kitchen.store.batch((batch) =>
      records.forEach((record) => batch.update(collection, record.id, rename(record))),
    );
  }
}
