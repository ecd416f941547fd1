import { DATE_VALUE_CASES } from './cases/date-values'
import { FIELD_VALUE_CASES } from './cases/field-values'
import { TEXT_VALUE_CASES } from './cases/text-values'
import { defineRulesSuite } from './support/define-suite'

defineRulesSuite([TEXT_VALUE_CASES, DATE_VALUE_CASES, FIELD_VALUE_CASES])
