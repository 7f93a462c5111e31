import { findById, type Model } from '../model/books';
import { pickLikelyRecord } from './inputs';
import type { Operation } from './operation';

interface Definition extends Pick<Operation, 'weight' | 'runCommand'> {
  canApply(document, model: Model): boolean;
  updateDocument?(model: Model, document, result): void;
}

/** An operation whose only input is the id of an invoice, quote or credit note. */
export function defineDocumentOperation({
  canApply,
  updateDocument,
  ...fields
}: Definition): Operation {
  return {
    ...fields,
    createInput: (model, random) => ({
      id: pickLikelyRecord(random, model.documents, document =>
        canApply(document, model),
      ).id,
    }),
    isAllowed: (model, { id }) =>
      canApply(findById(model.documents, id), model),
    updateModel: (model, { id }, result) =>
      updateDocument?.(model, findById(model.documents, id), result),
  };
}
