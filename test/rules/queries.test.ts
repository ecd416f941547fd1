import { QUERY_CASES } from './cases/queries'
import { defineRulesSuite } from './support/define-suite'

defineRulesSuite([QUERY_CASES])
