import type { Account, Envelope } from '../../../src/frontend/domain/finance/records';

// Amounts are in cents.

export const PAY = { amount: 340_000, dayOfMonth: 25 };

export const ACCOUNTS = {
  checking: { id: 'checking', name: 'Checking', kind: 'bank', openingBalance: 0, closed: false },
  cash: { id: 'cash', name: 'Cash', kind: 'cash', openingBalance: 0, closed: false },
} as const satisfies Record<string, Account>;

export const BILLS = [
  { id: 'rent', name: 'Rent', amount: 115_000, dueDay: 1 },
  { id: 'internet', name: 'Internet', amount: 4_500, dueDay: 12 },
  { id: 'electricity', name: 'Electricity', amount: 8_500, dueDay: 18 },
  { id: 'insurance', name: 'Car insurance', amount: 11_000, dueDay: 22 },
];

interface Outlay {
  name: string;
  monthly: number;
  /** Its share of all purchases. */
  share: number;
  notes: readonly string[];
  hasEnvelope: boolean;
}

const outlay = (name: string, monthly: number, share: number, notes: string, hasEnvelope = true): Outlay => ({
  name,
  monthly,
  share,
  notes: [...notes.split(', '), ''],
  hasEnvelope,
});

export const OUTLAYS = [
  outlay('Groceries', 52_000, 0.3, 'Supermarket, Bakery, Market, Corner shop'),
  outlay('Eating out', 24_000, 0.25, 'Lunch, Coffee, Pizza night, Noodles'),
  outlay('Transport', 18_000, 0.2, 'Bus fare, Fuel, Parking, Train'),
  outlay('Fun', 14_000, 0.08, 'Cinema, Climbing, Books'),
  outlay('Shopping', 30_000, 0.11, 'Running socks, Birthday present, Hardware shop', false),
  outlay('Health', 9_000, 0.06, 'Pharmacy, Vitamins', false),
];

export const envelopeOf = ({ name }: Outlay): Envelope => ({
  id: name.toLowerCase().replace(' ', '-'),
  name,
  closed: false,
});

export const GOALS = [
  {
    id: 'emergency',
    name: 'Emergency fund',
    target: 600_000,
    amount: 25_000,
    frequency: 'monthly',
    daysAgo: 340,
  },
  { id: 'trip', name: 'Trip to Lisbon', target: 150_000, amount: 2_500, frequency: 'weekly', daysAgo: 284 },
] as const;
