export { browserLocalPersistence as SESSION_PERSISTENCE } from 'firebase/auth'
