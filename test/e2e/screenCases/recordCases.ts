import { switchBusiness } from '../support/dashboard';
import { openSampleBooks } from './openSampleBooks';
import {
  closeSheet,
  createScreenCase,
  pressBack,
  pressButton,
  pressMoreRow,
  pressTab,
} from './screenCase';

export const recordCases = [
  createScreenCase('Projects', openSampleBooks, pressTab('Projects')),
  createScreenCase('Projects: sort picker', pressButton(/^Sort by/)),
  createScreenCase(
    'ProjectDetail',
    closeSheet,
    pressButton(/^Autumn catalogue/),
  ),
  createScreenCase(
    'ProjectDetail: milestone sheet',
    pressButton(/^Edit Client review/),
  ),
  createScreenCase('ProjectEditor', closeSheet, pressButton('Edit project')),
  createScreenCase('ProjectEditor: delete sheet', pressButton('Delete')),
  createScreenCase('Contacts', closeSheet, pressBack, pressMoreRow('Contacts')),
  createScreenCase('ContactDetail', pressButton(/^Atelier Moreau/)),
  createScreenCase('ContactEditor', pressButton('Edit contact')),
  createScreenCase('Inventory', pressBack, pressMoreRow('Inventory'), page =>
    switchBusiness(page, 'Ton & Form'),
  ),
  createScreenCase('ItemDetail', pressButton(/^Bud vase/)),
  createScreenCase('ItemEditor', pressButton('Edit item')),
  createScreenCase('RestockEditor', pressBack, pressButton('Restock')),
  createScreenCase('RestockEditor: item picker', pressButton(/^Item: /)),
  createScreenCase(
    'TransactionEditor: stock loss',
    closeSheet,
    pressBack,
    pressButton(/^Decrease stock/),
    pressTab('Transactions'),
    pressButton(/Stock used or lost/),
  ),
];
