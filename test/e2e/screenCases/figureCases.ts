import { switchBusiness } from '../support/dashboard';
import { openSampleBooks } from './openSampleBooks';
import {
  closeSheet,
  createScreenCase,
  pressBack,
  pressButton,
  pressMoreRow,
  pressRadio,
  pressTab,
} from './screenCase';

export const figureCases = [
  createScreenCase('Dashboard', openSampleBooks),
  createScreenCase(
    'Dashboard: business picker',
    pressButton(/^Switch business/),
  ),
  createScreenCase(
    'DashboardEditor',
    closeSheet,
    pressButton('Edit dashboard'),
  ),
  createScreenCase(
    'DashboardEditor: move menu',
    pressButton('Move Profit and loss'),
  ),
  createScreenCase(
    'TransactionResults',
    closeSheet,
    pressBack,
    pressButton(/^Expenses /),
  ),
  createScreenCase(
    'ReceivableResults',
    pressBack,
    pressButton(/^Outstanding /),
  ),
  createScreenCase(
    'InvoiceResults',
    pressBack,
    pressButton(/^Total of \d+ invoice/),
  ),
  createScreenCase('More', pressTab('More')),
  createScreenCase('Reports', pressButton(/^Reports/)),
  createScreenCase('Reports: custom range', pressRadio('Custom')),
  createScreenCase('Receivables', closeSheet, pressMoreRow('Who owes what')),
  createScreenCase('ReceivableResults: client', pressButton(/^Lumen Health/)),
  createScreenCase('ClientStatement', pressButton('View statement')),
  createScreenCase('Forecast', pressBack, pressMoreRow('Next 90 days')),
  createScreenCase('Dashboard: all businesses', pressTab('Dashboard'), page =>
    switchBusiness(page, 'All businesses'),
  ),
  createScreenCase('Transactions: all businesses', pressTab('Transactions')),
  createScreenCase(
    'Reports: all businesses',
    pressMoreRow('Reports'),
    pressRadio('Year'),
    pressRadio('EUR'),
  ),
];
