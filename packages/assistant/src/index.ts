export { composeReply } from './compose-reply'
export { type AssistantContext, createTextReply, type DraftReply, type Reply } from './context'
export { askModel, type ModelAnswer } from './model/ask-model'
export { createLanguageModel, type ModelSettings } from './model/language-model'
