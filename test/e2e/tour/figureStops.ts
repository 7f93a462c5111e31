import { switchBusiness } from '../support/dashboard';
import { openSampleBooks } from './openSampleBooks';
import {
  closeSheet,
  createStop,
  pressBack,
  pressButton,
  pressMoreRow,
  pressRadio,
  pressTab,
} from './tour';

export const figureStops = [
  createStop('Dashboard', openSampleBooks),
  createStop('Dashboard: business picker', pressButton(/^Switch business/)),
  createStop('DashboardEditor', closeSheet, pressButton('Edit dashboard')),
  createStop('DashboardEditor: move menu', pressButton('Move Profit and loss')),
  createStop(
    'TransactionResults',
    closeSheet,
    pressBack,
    pressButton(/^Expenses /),
  ),
  createStop('ReceivableResults', pressBack, pressButton(/^Outstanding /)),
  createStop('InvoiceResults', pressBack, pressButton(/^Total of \d+ invoice/)),
  createStop('More', pressTab('More')),
  createStop('Reports', pressButton(/^Reports/)),
  createStop('Reports: custom range', pressRadio('Custom')),
  createStop('Receivables', closeSheet, pressMoreRow('Who owes what')),
  createStop('ReceivableResults: client', pressButton(/^Lumen Health/)),
  createStop('ClientStatement', pressButton('View statement')),
  createStop('Forecast', pressBack, pressMoreRow('Next 90 days')),
  createStop('Dashboard: all businesses', pressTab('Dashboard'), page =>
    switchBusiness(page, 'All businesses'),
  ),
  createStop('Transactions: all businesses', pressTab('Transactions')),
  createStop(
    'Reports: all businesses',
    pressMoreRow('Reports'),
    pressRadio('Year'),
    pressRadio('EUR'),
  ),
];
