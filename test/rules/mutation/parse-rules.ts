// Extracts the functions and `allow` statements of a rules file.
import ts from 'typescript'

const STATEMENT_PATTERN =
  /match (?<matchPath>\S+) \{|(?:function (?<name>\w+)\([^]*?return|allow (?<methods>[\w, ]+): if) (?<body>[^;]+);/dg
const OPERATIONS_BY_METHOD = { read: ['get', 'list'], write: ['create', 'update', 'delete'] }

/** Rules expressions are TypeScript but for `is`, slices and paths. Each rewrite keeps the length. */
function parseExpression(body) {
  const text = body
    .replaceAll(' is ', ' in ')
    .replace(/\[(\d+):(\d+)\]/g, '[$1,$2]')
    .replace(/\/databases(\/(\w+|\$\([\w.]+\)))+/g, (path) => '_'.repeat(path.length))
  const sourceFile = ts.createSourceFile('expression.ts', text, ts.ScriptTarget.Latest, true)
  const [statement, ...extraStatements] = sourceFile.statements
  if (!ts.isExpressionStatement(statement) || extraStatements.length > 0) {
    throw new Error(`Cannot parse the rules expression: ${body}`)
  }
  return statement.expression
}

/**
 * A function has a `name`; an `allow` statement has a `collectionId` and `operations`. Both have a
 * `body`, its `offset` in `source` and its syntax tree, `expression`.
 */
export function parseStatements(source) {
  const code = source.replace(/\/\/.*/g, (comment) => ' '.repeat(comment.length))
  const statements = []
  let collectionId
  for (const { groups, indices } of code.matchAll(STATEMENT_PATTERN)) {
    const { matchPath, name, methods, body } = groups
    if (matchPath) {
      collectionId = matchPath.split('/').at(-2)
      continue
    }
    const operations = methods
      ?.split(', ')
      .flatMap((method) => OPERATIONS_BY_METHOD[method] ?? method)
    statements.push({
      ...(name ? { name } : { collectionId, operations }),
      body,
      offset: indices.groups.body[0],
      expression: parseExpression(body),
    })
  }

  const expectedCount = code.match(/\b(function|allow) /g).length
  if (statements.length !== expectedCount) {
    throw new Error(`Parsed ${statements.length} of ${expectedCount} rules statements.`)
  }
  return statements
}

/** Returns the `allow` statements that evaluate `statement`, directly or through functions. */
export function listDependentAllows(statement, statements) {
  if (!statement.name) return [statement]
  return statements
    .filter(({ body }) => body.includes(`${statement.name}(`))
    .flatMap((caller) => listDependentAllows(caller, statements))
}
