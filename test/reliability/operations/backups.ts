import { deleteAllData } from '../../../src/services/backup/deleteAllData';
import { commitRestore } from '../../../src/services/backup/restore/commitRestore';
import { stageSnapshot } from '../../../src/services/backup/restore/stageSnapshot';
import { runMaintenance } from '../../../src/services/backup/runMaintenance';
import { listSnapshots } from '../../../src/services/storage/databases/snapshots';
import { createModel, findById } from '../model/books';
import { copyBooks, replaceBooks, updateSnapshots } from '../model/copies';
import { restoreBackup, saveBackupTo } from '../support/backupFiles';
import { createRecordId, pickRecord } from './inputs';
import type { Operations } from './operation';

function getBackupPath({ id }) {
  return `data/exported/${id}.json`;
}

function readSnapshots({ databases }) {
  return listSnapshots(databases);
}

export const backupOperations: Operations = {
  backUpAndRestore: {
    weight: 2,
    isBooksPreserving: true,
    createInput: model => ({ id: createRecordId(model, 'backups') }),
    async runCommand(services, input) {
      await saveBackupTo(services, getBackupPath(input));
      await restoreBackup(services, getBackupPath(input));
    },
    readGeneratedIds: readSnapshots,
    updateModel: (model, _input, snapshots) =>
      updateSnapshots(model, snapshots),
  },

  saveBackup: {
    weight: 2,
    isBooksPreserving: true,
    createInput: model => ({ id: createRecordId(model, 'backups') }),
    async runCommand(services, input) {
      await saveBackupTo(services, getBackupPath(input));
      // `saveBackup` resolves even when it could not store this setting.
      expect(services.settings.getSettings().lastBackupAt).toBe(
        services.clock.now().toISOString(),
      );
    },
    updateModel: (model, { id }) =>
      model.backups.push({ id, books: copyBooks(model) }),
  },

  restoreBackup: {
    weight: 1,
    isRestore: true,
    createInput: (model, random) => ({
      id: pickRecord(random, model.backups).id,
    }),
    runCommand: (services, input) =>
      restoreBackup(services, getBackupPath(input)),
    readGeneratedIds: readSnapshots,
    updateModel(model, { id }, snapshots) {
      updateSnapshots(model, snapshots);
      replaceBooks(model, findById(model.backups, id).books);
    },
  },

  runMaintenance: {
    weight: 3,
    isBooksPreserving: true,
    runCommand: runMaintenance,
    readGeneratedIds: readSnapshots,
    updateModel: (model, _input, snapshots) =>
      updateSnapshots(model, snapshots),
  },

  restoreSnapshot: {
    weight: 1,
    isRestore: true,
    createInput: (model, random) => ({
      id: pickRecord(random, model.snapshots).id,
    }),
    async runCommand(services, { id }) {
      const snapshot = (await readSnapshots(services)).find(
        ({ name }) => name === id,
      );
      await commitRestore(services, await stageSnapshot(services, snapshot));
    },
    readGeneratedIds: readSnapshots,
    updateModel(model, { id }, snapshots) {
      const { books } = findById(model.snapshots, id);
      updateSnapshots(model, snapshots);
      // A snapshot holds no settings.
      replaceBooks(model, { ...books, lastRates: model.lastRates });
    },
  },

  deleteAllData: {
    // It runs in the closing steps of every sequence.
    weight: 0,
    runCommand: deleteAllData,
    updateModel(model) {
      replaceBooks(model, copyBooks(createModel(model.today)));
      model.snapshots = [];
    },
  },
};
