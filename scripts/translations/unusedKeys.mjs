import escapeRegExp from 'lodash/escapeRegExp.js';
import ts from 'typescript';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const ANY_SEGMENT = '[^.]+';

/** One pattern for each value that the type of `expression` allows. */
function listValuePatterns(checker, expression) {
  const type = checker.getTypeAtLocation(expression);
  const constraint = checker.getBaseConstraintOfType(type) ?? type;
  const members = constraint.isUnion() ? constraint.types : [constraint];
  return members.map(member =>
    member.isLiteral() ? escapeRegExp(member.value) : ANY_SEGMENT,
  );
}

function listTemplatePatterns(checker, { head, templateSpans }) {
  let patterns = [escapeRegExp(head.text)];
  for (const { expression, literal } of templateSpans) {
    const values = listValuePatterns(checker, expression);
    patterns = patterns.flatMap(prefix =>
      values.map(value => prefix + value + escapeRegExp(literal.text)),
    );
  }
  // Such a template is a path or a column name, and would match every key.
  return patterns.filter(pattern => !pattern.startsWith(ANY_SEGMENT));
}

/** A pattern for each string in the root files of `program`. */
function listStringPatterns(program) {
  const checker = program.getTypeChecker();
  const patterns = [];
  function visitNode(node) {
    if (ts.isStringLiteralLike(node)) {
      const isSubtree =
        ts.isCallExpression(node.parent) &&
        node.parent.getText().includes('returnObjects');
      patterns.push(escapeRegExp(node.text) + (isSubtree ? '\\..+' : ''));
    } else if (
      ts.isTemplateExpression(node) &&
      !ts.isTaggedTemplateExpression(node.parent)
    ) {
      patterns.push(...listTemplatePatterns(checker, node));
    }
    ts.forEachChild(node, visitNode);
  }
  for (const fileName of program.getRootFileNames()) {
    visitNode(program.getSourceFile(fileName));
  }
  return patterns;
}

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name
      : listKeys(value, `${prefix}${name}.`),
  );
}

/** The keys of `translations` that no string in `program` can evaluate to. */
export function listUnusedKeys(program, translations) {
  const usedKey = new RegExp(`^(${listStringPatterns(program).join('|')})$`);
  return listKeys(translations).filter(
    key => !usedKey.test(key.replace(PLURAL_SUFFIX, '')),
  );
}
