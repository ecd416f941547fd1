import { FORGERY_CASES } from './cases/forgery'
import { defineRulesSuite } from './support/define-suite'

defineRulesSuite('forgery', [FORGERY_CASES])
