// Access to a closing that is not active, and to its children.
import { buildCase, buildDataCase } from '../support/build-cases'
import {
  CLOSED_CLOSING,
  CLOSING,
  DELETED_ID,
  DELETING_CLOSING,
  STORED_ID,
} from '../support/fixtures'
import {
  buildChildCreate,
  buildClosingCreate,
  CREATABLE_CHILD_COLLECTIONS,
  overrideId,
} from '../support/requests'

function listViewerRequests(closing) {
  const closingPath = `closings/${closing.id}`
  return ['workspaceOwner', 'recordOwner'].flatMap((caller) => [
    { caller, operation: 'get', path: closingPath },
    ...[...CREATABLE_CHILD_COLLECTIONS, 'messages', 'history'].flatMap((collectionId) => [
      { caller, operation: 'get', path: `${closingPath}/${collectionId}/${STORED_ID}` },
      { caller, operation: 'list', path: `${closingPath}/${collectionId}` },
    ]),
    ...CREATABLE_CHILD_COLLECTIONS.map((collectionId) =>
      buildChildCreate(collectionId, caller, closing),
    ),
  ])
}

export const CLOSING_STATUS_CASES = {
  'a closed closing': [
    ...listViewerRequests(CLOSED_CLOSING).map((request) => buildCase(request, true)),
    buildDataCase(
      buildChildCreate('tasks', 'agent', CLOSED_CLOSING),
      { closingActive: true },
      false,
    ),
  ],
  'a closing that is being deleted': [
    ...listViewerRequests(DELETING_CLOSING).map((request) => buildCase(request, false)),
    buildCase(overrideId(buildClosingCreate(), DELETING_CLOSING.id), false),
  ],
  'a create that is resent after the record was deleted': [
    buildClosingCreate(),
    ...CREATABLE_CHILD_COLLECTIONS.map((collectionId) => buildChildCreate(collectionId)),
  ].map((request) => buildCase(overrideId(request, DELETED_ID), false)),
  'a closing that does not exist': listViewerRequests({ ...CLOSING, id: 'missing' }).map(
    (request) => buildCase(request, false),
  ),
}
