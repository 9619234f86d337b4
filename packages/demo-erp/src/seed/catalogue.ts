import Big from 'big.js';
import {formatAmount, sumAmounts} from '@companion/contract';
import {fieldsOf} from '../erp/requestDocument';

type Line = [description: string, quantity: number, unitPrice: string];

const PREFIXES = {
  'Purchase order': 'PO',
  'Supplier invoice': 'INV',
  'Expense claim': 'EXP',
};

const CATEGORIES = {
  'Purchase order': 'purchase',
  'Supplier invoice': 'invoice',
  'Expense claim': 'expense',
};

function priced(
  docType: keyof typeof PREFIXES,
  subject: string,
  currency: string,
  fields: Record<string, string>,
  rows: Line[],
) {
  const lines = rows.map(([description, quantity, price]) => ({
    description,
    detail: `${quantity} × ${formatAmount(price, currency).slice(4)}`,
    amount: Big(price)
      .times(quantity)
      .toFixed(price.split('.')[1]?.length ?? 0),
  }));
  return {
    prefix: PREFIXES[docType],
    content: {
      docType,
      category: CATEGORIES[docType],
      supplierName: fields.Supplier,
      subject,
      currency,
      amount: sumAmounts(lines.map(({amount}) => amount)),
      fields: fieldsOf(fields),
      lines,
    },
  };
}

const SPARES: Line[] = [
  ['Mechanical seal, cartridge type', 6, '184.00'],
  ['Deep-groove ball bearing', 24, '17.35'],
  ['Spiral-wound gasket, 316L', 80, '4.20'],
  ['Bronze wear ring', 12, '58.90'],
  ['Flexible coupling insert', 18, '22.75'],
  ['Shaft sleeve, duplex steel', 6, '131.50'],
];

/** What the company buys and spends on. Documents of every age are made from these. */
export const CATALOGUE = {
  laptops: priced(
    'Purchase order',
    'Laptops and docks for the survey team',
    'EUR',
    {
      Supplier: 'Nordlicht Systems GmbH',
      'Cost centre': '4100 Field Surveys',
      'Deliver to': 'Pier 7, Rotterdam',
      'Payment terms': '30 days net',
    },
    [
      ['Rugged 14-inch laptop, 32 GB', 6, '1840.00'],
      ['USB-C docking station', 6, '189.00'],
      ['27-inch monitor', 4, '320.00'],
      ['Three-year on-site warranty', 6, '145.00'],
    ],
  ),
  freight: priced(
    'Supplier invoice',
    'Sea freight, Rotterdam to Houston',
    'USD',
    {
      Supplier: 'Bluewater Freight Inc.',
      'Supplier reference': 'BWF-77310',
      'Cost centre': '5200 Logistics',
      'Payment terms': '14 days net',
    },
    [
      ['40 ft high-cube container', 2, '3150.00'],
      ['Terminal handling', 2, '285.00'],
      ['Customs clearance', 1, '410.00'],
      ['Cargo insurance', 1, '196.40'],
    ],
  ),
  crane: priced(
    'Supplier invoice',
    'Crane hire at Shuwaikh Port',
    'KWD',
    {
      Supplier: 'شركة الخليج للرافعات',
      'Supplier reference': 'GC-2291',
      'Cost centre': '6300 Gulf Projects',
      'Payment terms': '45 days net',
    },
    [
      ['80-tonne mobile crane, per day', 5, '212.750'],
      ['Rigger, per day', 5, '34.125'],
      ['Port permit', 1, '20.880'],
    ],
  ),
  sensors: priced(
    'Purchase order',
    'Pressure sensors for the Yokohama test rig',
    'JPY',
    {
      Supplier: '横浜精密計器株式会社',
      'Cost centre': '7100 Research',
      'Deliver to': 'Test hall 2, Yokohama',
      'Payment terms': '60 days net',
    },
    [
      ['Pressure transmitter, 0–40 bar', 12, '86400'],
      ['Shielded cable, 20 m', 12, '7800'],
      ['Calibration certificate', 12, '5500'],
    ],
  ),
  siteVisit: priced(
    'Expense claim',
    'Site visit to Aberdeen',
    'GBP',
    {'Cost centre': '4100 Field Surveys', Project: 'North Quay renewal'},
    [
      ['Return flight', 1, '284.60'],
      ['Hotel, per night', 3, '118.00'],
      ['Meals, per day', 3, '32.50'],
      ['Taxi', 2, '27.40'],
    ],
  ),
  spares: priced(
    'Purchase order',
    'Annual spare parts for the dry-dock pumping stations, including the north basin overhaul',
    'EUR',
    {
      Supplier: 'Van der Meulen Pompen & Afsluiters B.V.',
      'Cost centre': '3400 Maintenance',
      'Deliver to': 'Central stores, Schiedam',
      'Payment terms': '30 days net',
    },
    ['A', 'B', 'C', 'D', 'E', 'F'].flatMap(station =>
      SPARES.map(([part, ...rest]): Line => [
        `${part}, station ${station}`,
        ...rest,
      ]),
    ),
  ),
  licences: priced(
    'Supplier invoice',
    'Design software renewal',
    'EUR',
    {
      Supplier: 'Atelier Logiciel SAS',
      'Supplier reference': 'F-40872',
      'Cost centre': '2100 Design Office',
      'Payment terms': '30 days net',
    },
    [
      ['Structural analysis seat, one year', 8, '1120.00'],
      ['Priority support', 1, '950.00'],
    ],
  ),
  safety: priced(
    'Purchase order',
    'Safety equipment for new starters',
    'EUR',
    {
      Supplier: 'SafeHarbour Supplies Ltd',
      'Cost centre': '1500 Health and Safety',
      'Deliver to': 'Pier 7, Rotterdam',
      'Payment terms': '30 days net',
    },
    [
      ['Automatic life jacket, 275 N', 10, '139.00'],
      ['Helmet with chin strap', 10, '41.50'],
      ['Safety boots', 10, '88.00'],
    ],
  ),
  conference: priced(
    'Expense claim',
    'Port engineering conference, Zürich',
    'CHF',
    {'Cost centre': '2100 Design Office', Project: 'Training'},
    [
      ['Conference ticket', 1, '640.00'],
      ['Return train', 1, '212.80'],
      ['Hotel, per night', 2, '176.00'],
    ],
  ),
};

export const REQUESTERS = [
  'Priya Raman',
  'José Álvarez',
  'ليلى عبد الرحمن',
  '佐藤 美咲',
  'Zoë Müller',
  'Kwame Boateng',
  'Nguyễn Thị Hương',
  'Łukasz Wiśniewski',
  'Sam O’Connor',
  'Ingrid Sørensen',
] as const;

export const LONG_NAME =
  'María de los Ángeles Fernández-Villaverde y Montgomery-Featherstonehaugh';

/** The entry at an index, going round and round. */
export const nth = <Value>(values: readonly Value[], index: number) =>
  values[index % values.length] as Value;
