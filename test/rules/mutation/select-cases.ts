function getCollectionId({ operation, path }) {
  return path.split('/').at(operation === 'list' ? -1 : -2)
}

function isEvaluatedBy(rulesCase, { collectionId, operations }) {
  const isWildcard = collectionId.startsWith('{')
  return (
    operations.includes(rulesCase.operation) &&
    (isWildcard || collectionId === getCollectionId(rulesCase))
  )
}

/**
 * Returns the cases that can kill `mutant`: the denials that evaluate its weakened condition.
 * Those that name a field on the mutated line are the likeliest, so they come first.
 */
export function selectCases(cases, mutant) {
  const fields = mutant.sourceLine.match(/(?<=data\.)\w+/g) ?? []
  const countFields = ({ name }) => fields.filter((field) => name.includes(field)).length
  return cases
    .filter(({ expected }) => expected === 'denied')
    .filter((rulesCase) => mutant.allows.some((allow) => isEvaluatedBy(rulesCase, allow)))
    .sort((left, right) => countFields(right) - countFields(left))
}
