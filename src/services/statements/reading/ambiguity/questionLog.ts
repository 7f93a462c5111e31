import type { Interpretation } from '../rows/buildRow';
import type { ParsedRow } from '../rows/parseRows';
import type { StatementQuestion } from '../types';

/** Something that the file leaves open about one field of `Interpretation`. */
export interface Ambiguity<
  Field extends keyof Interpretation = keyof Interpretation,
> extends Pick<StatementQuestion, 'id' | 'kind' | 'params'> {
  field: Field;
  sampleRows: ParsedRow[];
  /** The first option applies until the owner answers. */
  options: [AmbiguityOption<Field>, ...AmbiguityOption<Field>[]];
}

interface AmbiguityOption<Field extends keyof Interpretation> {
  answer: string;
  value: NonNullable<Interpretation[Field]>;
}

/** Collects the ambiguities of one reading and applies the owner's answers to them. */
export class QuestionLog {
  readonly unanswered: Ambiguity[] = [];
  readonly answered: Ambiguity[] = [];
  private readonly answers: Record<string, string>;

  constructor(answers: Record<string, string> = {}) {
    this.answers = answers;
  }

  hasAnswer(id: string): boolean {
    return this.answers[id] !== undefined;
  }

  askQuestion<Field extends keyof Interpretation>(ambiguity: Ambiguity<Field>) {
    const { id, options } = ambiguity;
    const chosenOption = options.find(
      option => option.answer === this.answers[id],
    );
    (chosenOption ? this.answered : this.unanswered).push(ambiguity);
    return (chosenOption ?? options[0]).value;
  }
}
