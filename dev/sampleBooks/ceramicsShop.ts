import differenceBy from 'lodash/differenceBy';
import { addDays, ALL_TIME, getWeekday } from '../../src/domain/dates/isoDate';
import { Decimal } from '../../src/domain/money/decimal';
import { toMajorText, toMinorUnits } from '../../src/domain/money/money';
import type { Item } from '../../src/domain/stock/item';
import { ensureSystemCategory } from '../../src/services/commands/categories';
import { saveContact } from '../../src/services/commands/contacts';
import type { CommandContext } from '../../src/services/commands/defineCommand';
import { saveItem } from '../../src/services/commands/stock/items';
import { saveRestock } from '../../src/services/commands/stock/saveRestock';
import { getFigures } from '../../src/services/storage/repositories/reports/figures';
import { listLowStockItems } from '../../src/services/storage/repositories/stock/items';
import type { Random } from './random';
import { createSampleBusiness, type Simulation } from './sampleBusiness';

const TAX_PCT = 19;
// Restocking stops this long before today, which leaves some items low.
const DAYS_WITHOUT_RESTOCK = 22;

// ISO weekdays: 1 is Monday.
const RESTOCK_WEEKDAY = 1;
const SHIPPING_WEEKDAY = 3;
const MARKET_WEEKDAY = 6;

const SHOP = {
  name: 'Ton & Form',
  baseCurrency: 'EUR',
  brandColor: '#B45309',
  address: 'Lindenstraße 14\n04109 Leipzig',
  email: 'post@tonundform.example',
  taxId: 'DE123456789',
  taxLabel: 'VAT',
  invoicePrefix: 'RE-',
  iban: 'DE89370400440532013000',
};

const ITEMS = [
  {
    name: 'Speckled mug',
    sku: 'MUG-01',
    unitCost: '7.5',
    salePrice: '26',
    lowStockThreshold: 15,
  },
  {
    name: 'Ramen bowl',
    sku: 'BWL-02',
    unitCost: '11',
    salePrice: '38',
    lowStockThreshold: 12,
  },
  {
    name: 'Bud vase',
    sku: 'VAS-03',
    unitCost: '9',
    salePrice: '32',
    lowStockThreshold: 12,
  },
  {
    name: 'Serving platter',
    sku: 'PLT-04',
    unitCost: '21',
    salePrice: '72',
    lowStockThreshold: 10,
  },
  { name: 'Glaze guide (PDF)', kind: 'digital', salePrice: '14' },
] as const;

function buildTaxedAmount(grossAmount: Decimal) {
  const currency = SHOP.baseCurrency;
  const amount = toMajorText(toMinorUnits(grossAmount, currency), currency);
  return { amount, taxPct: String(TAX_PCT) };
}

async function payTaxOffice(context: CommandContext, shop: Shop) {
  const { businessId } = shop;
  const group = { currency: SHOP.baseCurrency, businessIds: [businessId] };
  const range = { from: ALL_TIME.from, to: addDays(context.today, -10) };
  const { taxOwed } = await getFigures(context.db, group, range);
  if (taxOwed > 0) {
    const category = await ensureSystemCategory(
      context,
      businessId,
      'taxPayment',
    );
    await shop.addTransaction(context, 'General', {
      amount: toMajorText(taxOwed, group.currency),
      categoryId: category.id,
      notes: 'Quarterly VAT',
    });
  }
}

type Shop = Awaited<ReturnType<typeof createSampleBusiness>>;

/** A pottery that sells from stock, with VAT. */
export async function createCeramicsShop(
  setupContext: CommandContext,
  random: Random,
): Promise<Simulation> {
  const shop = await createSampleBusiness(setupContext, SHOP);
  const { businessId } = shop;
  const stockist = await saveContact(setupContext, {
    businessId,
    kind: 'client',
    name: 'Café Morgenrot',
    address: 'Marktplatz 3\n06108 Halle',
    taxId: 'DE987654321',
  });
  const items: Item[] = [];
  for (const item of ITEMS) {
    items.push(
      await saveItem(setupContext, { ...item, businessId, quantity: 24 }),
    );
  }

  async function restockLowItems(context: CommandContext) {
    for (const item of await listLowStockItems(context.db, [businessId])) {
      const quantity = 20;
      await saveRestock(context, {
        ...buildTaxedAmount(
          Decimal(item.unitCost)
            .times(quantity)
            .times(100 + TAX_PCT)
            .div(100),
        ),
        itemId: item.id,
        contactId: await shop.ensureVendor(context, 'Brennwerk Meißen'),
        date: context.today,
        quantity,
      });
    }
  }

  async function addSale(context: CommandContext, notes: string) {
    const lowItems = await listLowStockItems(context.db, [businessId]);
    const item = random.pickItem(differenceBy(items, lowItems, 'id'));
    const quantity = random.pickInteger(2, 6);
    await shop.addTransaction(context, 'Sales', {
      ...buildTaxedAmount(Decimal(item.salePrice).times(quantity)),
      soldItems: [{ itemId: item.id, quantity }],
      notes,
    });
  }

  async function sendWholesaleInvoice(context: CommandContext) {
    const lines = items.slice(0, 2).map(item => ({
      description: item.name,
      itemId: item.id,
      quantity: String(random.pickInteger(4, 8)),
      unitPrice: item.salePrice,
    }));
    await shop.sendInvoice(
      context,
      {
        contactId: stockist.id,
        taxPct: String(TAX_PCT),
        isTaxIncluded: true,
        lines,
      },
      random.pickInteger(12, 20),
    );
  }

  return {
    businessId,
    async recordDay(context, daysAgo) {
      const weekday = getWeekday(context.today);
      if (weekday === RESTOCK_WEEKDAY && daysAgo > DAYS_WITHOUT_RESTOCK) {
        await restockLowItems(context);
      }
      if (
        weekday === SHIPPING_WEEKDAY ||
        weekday === MARKET_WEEKDAY ||
        daysAgo === 0
      ) {
        await addSale(
          context,
          weekday === MARKET_WEEKDAY ? 'Saturday market' : 'Online orders',
        );
      }
      if (context.today.endsWith('-04')) {
        await sendWholesaleInvoice(context);
        await shop.addTransaction(context, 'Rent and utilities', {
          ...buildTaxedAmount(Decimal(238)),
          vendor: 'Markthalle Leipzig',
          notes: 'Stall rent',
        });
      }
      if (/-(01|04|07|10)-10$/.test(context.today)) {
        await payTaxOffice(context, shop);
      }
      await shop.recordDuePayments(context, 'Sales');
    },
  };
}
