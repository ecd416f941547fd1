rules_version = '2';

// Clients create records that they own and change only their private documents. Every change to a
// shared record goes through a callable. See docs/access-and-privacy.md.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getClosing(closingId) {
      return get(/databases/$(database)/documents/closings/$(closingId)).data;
    }

    function isSignedInAs(userId) {
      return request.auth.uid == userId;
    }

    function isActiveUser(userId) {
      return isSignedInAs(userId)
        && getCaller().active == true;
    }

    function isInWorkspace(workspaceId) {
      let caller = getCaller();
      return caller.active == true
        && caller.workspaceId == workspaceId;
    }

    // `data` is a closing, or a child with copies of its workspaceId and memberIds.
    function canView(data) {
      return isInWorkspace(data.workspaceId)
        && (getCaller().role == 'owner' || request.auth.uid in data.memberIds);
    }

    function canViewClosing(closing) {
      return canView(closing)
        && closing.status != 'deleting';
    }

    // Values

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    // A pattern counts code points, as the Zod schemas do. size() counts UTF-16 code units.
    function isLine(value) {
      return value.matches('[^ \\p{Cc}]\\P{Cc}{0,199}');
    }

    function isEmail(value) {
      return value.size() <= 200
        && value.matches("[-a-z0-9_'+]+([.][-a-z0-9_'+]+)*@([a-z0-9][-a-z0-9]*[.])+[a-z]{2,}");
    }

    // Evaluation fails, and so denies, for a day that does not exist.
    function parseDate(value) {
      return timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]));
    }

    function isDate(value) {
      return value.matches('\\d{4}-\\d{2}-\\d{2}')
        && parseDate(value) is timestamp;
    }

    function isDateOrNull(value) {
      return value == null
        || (isDate(value) && value[0:2] == '20');
    }

    // `value is int` would deny -0, which the JavaScript SDK sends as a double.
    function isIntegerBetween(value, minimum, maximum) {
      return value == int(value)
        && value >= minimum
        && value <= maximum;
    }

    function isPartyRole(value) {
      return value in ['buyer', 'seller', 'lender', 'title', 'listing_agent', 'buyer_agent', 'inspector', 'attorney', 'hoa', 'other'];
    }

    // New records

    function isOwnNewRecord(data) {
      return isSignedInAs(data.ownerId)
        && data.createdAt == request.time;
    }

    function hasAccessFields(data, closingId) {
      let closing = getClosing(closingId);
      return canViewClosing(closing)
        && data.closingId == closingId
        && data.workspaceId == closing.workspaceId
        && data.memberIds == closing.memberIds
        && data.closingActive == (closing.status == 'active');
    }

    // Callables and links accept only IDs of this form.
    function isValidId(id) {
      return id.matches('[A-Za-z0-9][-A-Za-z0-9_]{0,127}');
    }

    function isNewChild(data, closingId, childId, keys) {
      return isOwnNewRecord(data)
        && isValidId(childId)
        && !exists(/databases/$(database)/documents/closings/$(closingId)/recordTombstones/$(childId))
        && hasAccessFields(data, closingId)
        && hasExactKeys(data, keys.concat(['ownerId', 'createdAt', 'closingId', 'workspaceId', 'memberIds', 'closingActive']));
    }

    // Rules cannot count business days, so they check the revision that `dueDate` was derived from.
    // The offset can move `dueDate` outside the years that isDateOrNull accepts.
    function hasValidAnchor(data, closingId) {
      return data.anchorDate in ['effective', 'option', 'appraisal', 'financing', 'walkthrough', 'signing', 'funding']
        && isIntegerBetween(data.offsetDays, -365, 365)
        && (data.dueDate == null || isDate(data.dueDate))
        && data.datesRevision == getClosing(closingId).datesRevision;
    }

    function hasFixedSchedule(data) {
      return data.anchorDate == null
        && data.offsetDays == null
        && isDateOrNull(data.dueDate);
    }

    function hasValidSchedule(data, closingId) {
      return data.counting in ['calendar', 'rolling', 'business', 'disclosure']
        && data.datesRevision is int
        && (hasFixedSchedule(data) || hasValidAnchor(data, closingId));
    }

    function hasPermittedDates(data) {
      let role = getCaller().role;
      return (role != 'agent' || data.fundingDate == null)
        && (role != 'title_escrow' || [data.effectiveDate, data.optionPeriodEnd, data.appraisalDate, data.financingDeadline, data.walkthroughDate, data.signingDate].hasOnly([null]));
    }

    // Rules cannot convert time zones, so the day counts once it has begun anywhere (UTC+14).
    function hasReachedFunding(data) {
      return parseDate(data.fundingDate) <= request.time + duration.value(14, 'h');
    }

    function isNewClosing(data, closingId) {
      return isOwnNewRecord(data)
        && isValidId(closingId)
        && !exists(/databases/$(database)/documents/users/$(request.auth.uid)/formerClosings/$(closingId))
        && isInWorkspace(data.workspaceId)
        && hasExactKeys(data, ['ownerId', 'createdAt', 'updatedAt', 'workspaceId', 'memberIds', 'address', 'purchasePriceCents', 'side', 'status', 'effectiveDate', 'optionPeriodEnd', 'appraisalDate', 'financingDeadline', 'walkthroughDate', 'signingDate', 'fundingDate', 'holidays', 'metDates', 'fundingConfirmedBy', 'datesRevision'])
        && data.updatedAt == request.time
        && data.memberIds == [request.auth.uid]
        && isLine(data.address)
        && isIntegerBetween(data.purchasePriceCents, 0, 999999999999)
        && data.side in [null, 'buyer', 'seller']
        && data.status in ['active', 'closed', 'cancelled']
        && (data.status != 'closed' || hasReachedFunding(data))
        && isDateOrNull(data.effectiveDate)
        && isDateOrNull(data.optionPeriodEnd)
        && isDateOrNull(data.appraisalDate)
        && isDateOrNull(data.financingDeadline)
        && isDateOrNull(data.walkthroughDate)
        && isDateOrNull(data.signingDate)
        && isDateOrNull(data.fundingDate)
        && hasPermittedDates(data)
        && data.holidays in ['federal', 'texas']
        && data.metDates == []
        && data.fundingConfirmedBy == null
        && data.datesRevision == 0;
    }

    function isNewParty(data, closingId, partyId) {
      return isNewChild(data, closingId, partyId, ['name', 'role', 'email', 'phone', 'contactChangedAt'])
        && isLine(data.name)
        && isPartyRole(data.role)
        && (data.email == null || isEmail(data.email))
        && (data.phone == null || data.phone.matches('[-+0-9 ()]{10,24}( ext[.] [0-9]{1,10})?'))
        && data.contactChangedAt == null;
    }

    function isNewTask(data, closingId, taskId) {
      return isNewChild(data, closingId, taskId, ['title', 'assigneeId', 'contractDeadline', 'done', 'doneAt', 'dueDate', 'anchorDate', 'offsetDays', 'counting', 'datesRevision'])
        && isLine(data.title)
        && hasValidSchedule(data, closingId)
        && data.assigneeId in data.memberIds.concat([null, request.auth.uid])
        && data.contractDeadline is bool
        && data.done == false
        && data.doneAt == null;
    }

    function hasValidSource(data, closingId) {
      return data.requestedFromPartyId == null
        ? data.requestedFromRole == null || isPartyRole(data.requestedFromRole)
        : data.requestedFromRole == get(/databases/$(database)/documents/closings/$(closingId)/parties/$(data.requestedFromPartyId)).data.role;
    }

    // The server derives the ID of the document's chase thread from `documentId`.
    function isNewDocumentRequest(data, closingId, documentId) {
      return isNewChild(data, closingId, documentId, ['name', 'status', 'requestedFromPartyId', 'requestedFromRole', 'fileKey', 'mimeType', 'sizeBytes', 'uploadedBy', 'uploadedAt', 'lastChasedAt', 'returnedReason', 'pendingDraftId', 'dueDate', 'anchorDate', 'offsetDays', 'counting', 'datesRevision'])
        && isValidId('document-' + documentId)
        && isLine(data.name)
        && hasValidSchedule(data, closingId)
        && hasValidSource(data, closingId)
        && data.status == 'requested'
        && [data.fileKey, data.mimeType, data.sizeBytes, data.uploadedBy, data.uploadedAt, data.lastChasedAt, data.returnedReason, data.pendingDraftId].hasOnly([null]);
    }

    function isNewThread(data, closingId, threadId) {
      return isNewChild(data, closingId, threadId, ['title', 'closingAddress', 'lastMessageAt', 'lastMessagePreview', 'hasPendingDraft', 'run'])
        && isLine(data.title)
        && data.closingAddress == getClosing(closingId).address
        && data.lastMessageAt == request.time
        && data.lastMessagePreview == ''
        && data.hasPendingDraft == false
        && data.run == null;
    }

    // Rules cannot iterate over `items`. The applyChecklist callable validates each one.
    function isValidChecklist(data) {
      return hasExactKeys(data, ['ownerId', 'createdAt', 'name', 'items'])
        && isLine(data.name)
        && data.items is list
        && isIntegerBetween(data.items.size(), 1, 1000);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    // Collections

    match /workspaces/{workspaceId} {
      allow get: if isInWorkspace(workspaceId);

      match /checklists/{checklistId} {
        allow read: if isInWorkspace(workspaceId);
        allow create: if isInWorkspace(workspaceId)
          && isOwnNewRecord(request.resource.data)
          && isValidChecklist(request.resource.data);
        allow update: if isInWorkspace(workspaceId)
          && isSignedInAs(resource.data.ownerId)
          && changesOnly(['name', 'items'])
          && isValidChecklist(request.resource.data);
        allow delete: if isInWorkspace(workspaceId)
          && isSignedInAs(resource.data.ownerId);
      }
    }

    match /users/{userId} {
      // A deactivated user reads their own document so that an open app detects the change.
      allow get: if isSignedInAs(userId);
      allow read: if isInWorkspace(resource.data.workspaceId);
      allow update: if isActiveUser(userId)
        && changesOnly(['pushEnabled', 'timeZone'])
        && request.resource.data.pushEnabled is bool
        && (request.resource.data.timeZone == null || request.resource.data.timeZone.matches('[-A-Za-z0-9_/+:]{1,64}'));

      match /pushTokens/{tokenId} {
        allow read, delete: if isActiveUser(userId);
        allow create, update: if isActiveUser(userId)
          && isOwnNewRecord(request.resource.data)
          && hasExactKeys(request.resource.data, ['ownerId', 'createdAt', 'userId', 'token', 'platform'])
          && request.resource.data.userId == userId
          && request.resource.data.token.matches('\\S{1,1000}')
          && request.resource.data.platform in ['ios', 'android', 'web'];
      }

      match /notifications/{notificationId} {
        allow read: if isActiveUser(userId);
      }

      match /discardedFiles/{fileId} {
        allow read, delete: if isActiveUser(userId);
      }
    }

    match /closings/{closingId} {
      allow read: if canViewClosing(resource.data);
      allow create: if isNewClosing(request.resource.data, closingId);

      match /{collectionName}/{childId} {
        allow read: if collectionName in ['parties', 'tasks', 'documents', 'threads', 'messages', 'history']
          && canViewClosing(getClosing(closingId));
      }

      match /parties/{partyId} {
        allow create: if isNewParty(request.resource.data, closingId, partyId);
      }

      match /tasks/{taskId} {
        allow create: if isNewTask(request.resource.data, closingId, taskId);
      }

      match /documents/{documentId} {
        allow create: if isNewDocumentRequest(request.resource.data, closingId, documentId);
      }

      match /threads/{threadId} {
        allow create: if isNewThread(request.resource.data, closingId, threadId);
      }

      // A write that waited for a reply's transaction is older than that reply, and must not clear it.
      match /threadReads/{threadReadId} {
        allow update: if isSignedInAs(resource.data.userId)
          && canView(resource.data)
          && changesOnly(['lastReadAt', 'unreadCount'])
          && request.resource.data.lastReadAt == request.time
          && resource.data.lastMessageAt <= request.time
          && request.resource.data.unreadCount == 0;
      }
    }

    // Collection-group queries

    match /{path=**}/parties/{partyId} {
      allow list: if canView(resource.data);
    }

    match /{path=**}/tasks/{taskId} {
      allow list: if canView(resource.data);
    }

    match /{path=**}/documents/{documentId} {
      allow list: if canView(resource.data);
    }

    match /{path=**}/threads/{threadId} {
      allow list: if canView(resource.data);
    }

    match /{path=**}/threadReads/{threadReadId} {
      allow read: if isSignedInAs(resource.data.userId)
        && canView(resource.data);
    }
  }
}
