import { formatBoolean, formatPlain, formatText } from './cells';
import { createLinkColumns, type CsvTable } from './csvTable';

export const ITEMS_CSV: CsvTable = {
  fileName: 'inventory_items.csv',
  table: 'items',
  joins: { businesses: 'items.businessId' },
  columns: {
    id: formatPlain('items.id'),
    ...createLinkColumns('business', 'businesses'),
    name: formatText('items.name'),
    kind: formatPlain('items.kind'),
    sku: formatText('items.sku'),
    unit_cost: formatPlain('items.unitCost'),
    sale_price: formatPlain('items.salePrice'),
    base_currency: formatPlain('businesses.baseCurrency'),
    quantity: formatPlain('items.quantity'),
    low_stock_threshold: formatPlain('items.lowStockThreshold'),
    archived: formatBoolean('items.isArchived'),
  },
};

export const STOCK_MOVEMENTS_CSV: CsvTable = {
  fileName: 'stock_movements.csv',
  table: 'stockMovements',
  joins: {
    businesses: 'stockMovements.businessId',
    items: 'stockMovements.itemId',
    invoices: 'stockMovements.invoiceId',
  },
  columns: {
    id: formatPlain('stockMovements.id'),
    ...createLinkColumns('business', 'businesses'),
    date: formatPlain('stockMovements.date'),
    ...createLinkColumns('item', 'items'),
    kind: formatPlain('stockMovements.kind'),
    quantity: formatPlain('stockMovements.quantity'),
    stock_change: formatPlain('stockMovements.stockChange'),
    unit_cost: formatPlain('stockMovements.unitCost'),
    base_currency: formatPlain('businesses.baseCurrency'),
    transaction_id: formatPlain('stockMovements.transactionId'),
    ...createLinkColumns('invoice', 'invoices', 'number'),
  },
};
