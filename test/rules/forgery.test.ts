import { FORGERY_CASES } from './cases/forgery'
import { defineRulesSuite } from './support/define-suite'

defineRulesSuite([FORGERY_CASES])
