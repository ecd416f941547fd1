import { ACCESS_CASES } from './cases/access'
import { CLOSING_STATUS_CASES } from './cases/closing-status'
import { defineRulesSuite } from './support/define-suite'

defineRulesSuite([ACCESS_CASES, CLOSING_STATUS_CASES])
