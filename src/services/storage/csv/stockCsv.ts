import { formatBoolean, formatPlain, formatText } from './cells';
import type { CsvTable } from './csvTable';
import { BASE_CURRENCY, createLinkColumns } from './linkTables';

export const ITEMS_CSV: CsvTable = {
  fileName: 'inventory_items.csv',
  table: 'items',
  columns: {
    id: formatPlain('items.id'),
    ...createLinkColumns('business', 'businesses', 'items.businessId'),
    name: formatText('items.name'),
    kind: formatPlain('items.kind'),
    sku: formatText('items.sku'),
    unit_cost: formatPlain('items.unitCost'),
    sale_price: formatPlain('items.salePrice'),
    base_currency: formatPlain(BASE_CURRENCY),
    quantity: formatPlain('items.quantity'),
    low_stock_threshold: formatPlain('items.lowStockThreshold'),
    archived: formatBoolean('items.isArchived'),
  },
};

export const STOCK_MOVEMENTS_CSV: CsvTable = {
  fileName: 'stock_movements.csv',
  table: 'stockMovements',
  columns: {
    id: formatPlain('stockMovements.id'),
    ...createLinkColumns('business', 'businesses', 'stockMovements.businessId'),
    date: formatPlain('stockMovements.date'),
    ...createLinkColumns('item', 'items', 'stockMovements.itemId'),
    kind: formatPlain('stockMovements.kind'),
    quantity: formatPlain('stockMovements.quantity'),
    stock_change: formatPlain('stockMovements.stockChange'),
    unit_cost: formatPlain('stockMovements.unitCost'),
    base_currency: formatPlain(BASE_CURRENCY),
    transaction_id: formatPlain('stockMovements.transactionId'),
    ...createLinkColumns('invoice', 'invoices', 'stockMovements.invoiceId'),
  },
};
