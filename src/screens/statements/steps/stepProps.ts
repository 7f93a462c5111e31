import type {
  DraftAnswers,
  ImportDraft,
} from '../../../services/statements/importDraft';

export interface StepProps {
  draft: ImportDraft;
  onAnswer: (answers: Partial<DraftAnswers>) => void;
}

/** A step that the owner can return to. */
export type EditorName = 'columns' | 'rates';
