import { switchBusiness } from '../support/dashboard';
import { openSampleBooks } from './openSampleBooks';
import {
  closeSheet,
  createStop,
  pressBack,
  pressButton,
  pressMoreRow,
  pressTab,
} from './tour';

export const recordStops = [
  createStop('Projects', openSampleBooks, pressTab('Projects')),
  createStop('Projects: sort picker', pressButton(/^Sort by/)),
  createStop('ProjectDetail', closeSheet, pressButton(/^Autumn catalogue/)),
  createStop(
    'ProjectDetail: milestone sheet',
    pressButton(/^Edit Client review/),
  ),
  createStop('ProjectEditor', closeSheet, pressButton('Edit project')),
  createStop('ProjectEditor: delete sheet', pressButton('Delete')),
  createStop('Contacts', closeSheet, pressBack, pressMoreRow('Contacts')),
  createStop('ContactDetail', pressButton(/^Atelier Moreau/)),
  createStop('ContactEditor', pressButton('Edit contact')),
  createStop('Inventory', pressBack, pressMoreRow('Inventory'), page =>
    switchBusiness(page, 'Ton & Form'),
  ),
  createStop('ItemDetail', pressButton(/^Bud vase/)),
  createStop('ItemEditor', pressButton('Edit item')),
  createStop('RestockEditor', pressBack, pressButton('Restock')),
  createStop('RestockEditor: item picker', pressButton(/^Item: /)),
  createStop(
    'TransactionEditor: stock loss',
    closeSheet,
    pressBack,
    pressButton(/^Decrease stock/),
    pressTab('Transactions'),
    pressButton(/Stock used or lost/),
  ),
];
