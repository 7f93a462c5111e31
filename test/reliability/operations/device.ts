import { shiftDays } from '../model/calendar';
import { reopenBooks } from '../support/sandbox';
import type { Operations } from './operation';

export const deviceOperations: Operations = {
  moveClock: {
    weight: 6,
    createInput: (model, random) => ({
      date: shiftDays(model.today, random.pickItem([-1, 1, 1, 2, 9, 31, 95])),
      time: random.pickItem(['00:01', '12:00', '23:59']),
    }),
    runCommand: async ({ clock }, { date, time }) =>
      clock.setTime(`${date}T${time}`),
    updateModel(model, { date }) {
      model.today = date;
    },
  },

  reopenBooks: {
    weight: 1,
    isResumable: true,
    isBooksPreserving: true,
    runCommand: reopenBooks,
  },
};
