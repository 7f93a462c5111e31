import { Parser } from 'htmlparser2';
import range from 'lodash/range';
import { UserError } from '../../../../domain/errors';
import type { ProgressListener } from '../../../concurrency/progress';
import { visitInSlices } from '../../../concurrency/timeSlicing';
import { createLineCounter } from './lineCounter';

/** Element names are in lower case, without a namespace prefix. */
interface MarkupVisitor {
  /** A file in which no such element is closed was cut short. */
  rootName: RegExp;
  onOpen(name: string, line: number, attributes: Record<string, string>): void;
  /** `path` lists the open elements, outermost first. */
  onText(path: string[], text: string): void;
  onClose(name: string): void;
}

const CHUNK_LENGTH = 16 * 1024;
// The parser's work for each tag grows with the depth.
const MAX_DEPTH = 200;

function removeNamespace(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Streams XML, or SGML whose leaf elements are left open, through `visitor`. */
export async function visitMarkup(
  text: string,
  visitor: MarkupVisitor,
  onProgress: ProgressListener,
): Promise<void> {
  const getLine = createLineCounter(text);
  const path: string[] = [];
  let pendingText = '';
  let isRootClosed = false;

  function flushText() {
    const content = pendingText.trim();
    pendingText = '';
    if (content !== '') {
      visitor.onText(path, content);
    }
  }

  const parser: Parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        flushText();
        const name = removeNamespace(qualifiedName);
        path.push(name);
        if (path.length > MAX_DEPTH) {
          throw new UserError('statementReading.errors.unknownFormat');
        }
        visitor.onOpen(name, getLine(parser.startIndex), attributes);
      },
      ontext(content) {
        pendingText += content;
      },
      onclosetag(_, isImplied) {
        flushText();
        const name = path.pop() ?? '';
        isRootClosed ||= !isImplied && visitor.rootName.test(name);
        visitor.onClose(name);
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );

  await visitInSlices(
    range(0, text.length, CHUNK_LENGTH),
    offset => parser.write(text.slice(offset, offset + CHUNK_LENGTH)),
    onProgress,
  );
  parser.end();
  if (!isRootClosed) {
    throw new UserError('statementReading.errors.incomplete');
  }
}
