export const STUDIO = {
  name: 'Oak Studio',
  baseCurrency: 'USD',
  email: 'hello@oakstudio.example',
  phone: '+1 503 555 0142',
  address: '418 Alder Street\nPortland, OR 97204',
  nextInvoiceNo: 101,
  paymentInstructions:
    'Pay by bank transfer or card. Please quote the invoice number.',
  paymentLink: 'https://pay.oakstudio.example',
};

export const CLIENTS = [
  {
    name: 'Harbor Coffee',
    address: '12 Pier Road\nSeattle, WA 98101',
    daysToPay: 9,
    work: 'Packaging design',
  },
  {
    name: 'Lumen Health',
    address: '900 Grand Avenue\nDenver, CO 80203',
    daysToPay: 24,
    work: 'App interface design',
  },
  {
    name: 'Juniper Books',
    address: '77 Elm Street\nAustin, TX 78701',
    daysToPay: 13,
    work: 'Cover illustration',
  },
  {
    name: 'Atelier Moreau',
    address: '8 rue des Lilas\n69003 Lyon',
    daysToPay: 18,
    work: 'Art direction',
    currency: 'EUR',
  },
];

/** `startDay` and `endDay` count from today. */
export const PROJECTS = [
  {
    name: 'Harbor rebrand',
    clientIndex: 0,
    budget: '3000',
    startDay: -420,
    endDay: -250,
  },
  {
    name: 'Patient app',
    clientIndex: 1,
    budget: '4000',
    startDay: -147,
    endDay: 45,
  },
  {
    name: 'Autumn catalogue',
    clientIndex: 2,
    budget: '900',
    startDay: -90,
    endDay: 20,
  },
  {
    name: 'Lookbook',
    clientIndex: 3,
    budget: '1500',
    startDay: -80,
    endDay: 70,
  },
];

export const MILESTONES = [
  'Brief agreed',
  'First drafts',
  'Client review',
  'Final delivery',
];

export const MONTHLY_BILLS = [
  {
    day: 1,
    category: 'Rent and utilities',
    vendor: 'Foundry Cowork',
    amount: '650',
    notes: 'Desk',
  },
  {
    day: 3,
    category: 'Software',
    vendor: 'Inkwell Suite',
    amount: '59.99',
    notes: 'Subscription',
  },
  {
    day: 12,
    category: 'Phone and internet',
    vendor: 'Northlink',
    amount: '74.50',
    notes: null,
  },
];

export const NON_RECURRING_EXPENSES = [
  {
    category: 'Meals',
    vendor: 'Café Marlowe',
    notes: 'Client lunch',
    minimum: 18,
    maximum: 85,
  },
  {
    category: 'Travel',
    vendor: 'Cascade Rail',
    notes: 'Train to a workshop',
    minimum: 40,
    maximum: 260,
  },
  {
    category: 'Travel',
    vendor: 'City Cabs',
    notes: 'Taxi',
    minimum: 12,
    maximum: 48,
  },
  {
    category: 'Supplies',
    vendor: 'Paper & Pine',
    notes: 'Print proofs',
    minimum: 15,
    maximum: 140,
  },
  {
    category: 'Marketing',
    vendor: 'Design Weekly',
    notes: 'Directory listing',
    minimum: 60,
    maximum: 220,
  },
];
