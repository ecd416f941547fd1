// A mutant is the rules file with one condition replaced by `true`, or one limit widened by 1.
import ts from 'typescript'
import { listDependentAllows, parseStatements } from './parse-rules'

const NON_BOOLEAN_FUNCTION_PATTERN = /^(get|parse)/

function getOperator(node) {
  return ts.isBinaryExpression(node) ? node.operatorToken.getText() : null
}

function listConditions(node) {
  if (ts.isParenthesizedExpression(node)) return listConditions(node.expression)
  if (ts.isConditionalExpression(node))
    return [node.whenTrue, node.whenFalse].flatMap(listConditions)
  if (getOperator(node) === '&&') return [node.left, node.right].flatMap(listConditions)
  if (getOperator(node) !== '||') return [node]

  // Replacing either operand with `true` is the same mutant as replacing the whole disjunction.
  const operands = [node.left, node.right]
  return [node, ...operands.flatMap(listConditions).filter((nested) => !operands.includes(nested))]
}

function listNodes(node) {
  return [node, ...node.getChildren().flatMap(listNodes)]
}

function buildEdit(node, replacement) {
  return { start: node.getStart(), end: node.getEnd(), replacement }
}

function shiftNumber(node, delta) {
  return buildEdit(node, String(Number(node.getText()) + delta))
}

function listQuantifierEdits(node) {
  return [...node.getText().matchAll(/\{(\d+),(\d+)\}/g)].flatMap((match) => {
    const [minimum, maximum] = [Number(match[1]), Number(match[2])]
    const start = node.getStart() + match.index
    // Appends an optional character, because RE2 rejects a repetition count above 1,000.
    const replacements = [`${match[0]}.?`]
    if (minimum > 0) replacements.push(`{${minimum - 1},${maximum}}`)
    return replacements.map((replacement) => ({ start, end: start + match[0].length, replacement }))
  })
}

function listLimitEdits(node) {
  if (ts.isStringLiteral(node)) return listQuantifierEdits(node)
  if (getOperator(node) === '<=' && ts.isNumericLiteral(node.right))
    return [shiftNumber(node.right, 1)]
  if (ts.isCallExpression(node) && node.expression.getText() === 'isIntegerBetween') {
    const [, minimum, maximum] = node.arguments
    return [shiftNumber(minimum, -1), shiftNumber(maximum, 1)]
  }
  return []
}

/** Each element of `[a, b].hasOnly([null])` is a condition, which `null` makes true. */
function listNullCheckEdits(node) {
  if (!ts.isCallExpression(node) || !node.getText().endsWith('].hasOnly([null])')) return []
  return node.expression.expression.elements.map((element) => buildEdit(element, 'null'))
}

function listEdits({ expression }) {
  const nodes = listNodes(expression)
  return [
    ...listConditions(expression).map((condition) => buildEdit(condition, 'true')),
    ...nodes.flatMap(listNullCheckEdits),
    ...nodes.flatMap(listLimitEdits),
  ]
}

function applyEdit(source, offset, { start, end, replacement }) {
  const prefix = source.slice(0, offset + start)
  const lineNumber = prefix.split('\n').length
  const original = source.slice(offset + start, offset + end).replace(/\s+/g, ' ')
  return {
    name: `line ${lineNumber}: ${original} -> ${replacement}`,
    sourceLine: source.split('\n')[lineNumber - 1],
    rules: prefix + replacement + source.slice(offset + end),
  }
}

export function generateMutants(source) {
  const statements = parseStatements(source)
  return statements
    .filter(({ name = '' }) => !NON_BOOLEAN_FUNCTION_PATTERN.test(name))
    .flatMap((statement) => {
      const allows = listDependentAllows(statement, statements)
      return listEdits(statement).map((edit) => ({
        ...applyEdit(source, statement.offset, edit),
        allows,
      }))
    })
}
