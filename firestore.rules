rules_version = '2';

// Size limits repeat the constants in packages/domain; the rules tests hold them equal.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // ID tokens stay valid for up to an hour after the account is deleted.
    function canWriteAs(uid) {
      return isUser(uid) && !exists(/databases/$(database)/documents/deletedUsers/$(uid));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isCalendarDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    match /users/{uid} {
      // Every other field, such as premiumState and audioClipCount, is written by the server.
      function getOwnerFields() {
        return ['displayName', 'email', 'reminderFrequency', 'createdAt', 'fieldUpdatedAt'];
      }

      function isValidProfile(profile) {
        return isText(profile.displayName, 1, 60)
          && isText(profile.email, 0, 320)
          && profile.reminderFrequency in ['off', 'daily', 'weekly']
          && profile.createdAt is timestamp
          && profile.fieldUpdatedAt.keys().hasOnly(['displayName', 'reminderFrequency'])
          && profile.fieldUpdatedAt.displayName is int
          && profile.fieldUpdatedAt.reminderFrequency is int;
      }

      allow get: if isUser(uid);
      allow create: if canWriteAs(uid)
        && request.resource.data.keys().hasOnly(getOwnerFields())
        && isValidProfile(request.resource.data);
      allow update: if canWriteAs(uid)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(getOwnerFields())
        && isValidProfile(request.resource.data);
    }

    match /users/{uid}/transcriptions/{clipId} {
      allow read: if isUser(uid);
    }

    match /users/{uid}/blockedUsers/{blockedUid} {
      allow read: if isUser(uid);
      allow create, update: if canWriteAs(uid) && request.resource.data == {'userId': blockedUid};
      allow delete: if canWriteAs(uid);
    }

    function getTeam(teamId) {
      return get(/databases/$(database)/documents/teams/$(teamId)).data;
    }

    function isMember(teamId) {
      return request.auth.uid in getTeam(teamId).memberIds;
    }

    function isLeader(teamId) {
      return request.auth.uid in getTeam(teamId).leaderIds;
    }

    match /teams/{teamId} {
      allow read: if request.auth.uid in resource.data.memberIds;

      match /private/invite {
        allow get: if isLeader(teamId);
      }

      match /removedMembers/{uid} {
        allow read: if isLeader(teamId);
      }

      match /reports/{reportId} {
        allow read: if isLeader(teamId);
      }
    }

    match /themes/{teamId} {
      allow get: if isMember(teamId);
    }

    match /sharedEntries/{shareId} {
      function canReadShare(share) {
        return isUser(share.sharedBy)
          || (share.audience == 'team' && isMember(share.teamId))
          || isLeader(share.teamId);
      }

      // Rules have no loops, so a list is checked as one joined string.
      function isValidTagList(tags) {
        return tags is list && tags.size() <= 15 && tags.join('').size() <= 15 * 30;
      }

      function isValidRef(ref) {
        return ref.size() == 5 && ref.values().join('').size() <= 30;
      }

      // Checks up to six references. The padding replaces a bounds check per index, which would
      // exceed the limit of 1,000 expressions.
      function isValidRefChunk(refs, startIndex) {
        let first = refs[0];
        let chunk = refs[startIndex:refs.size()].concat([first, first, first, first, first]);
        return isValidRef(chunk[0]) && isValidRef(chunk[1]) && isValidRef(chunk[2])
          && isValidRef(chunk[3]) && isValidRef(chunk[4]) && isValidRef(chunk[5]);
      }

      function isValidRefList(refs) {
        return refs is list && refs.size() <= 30
          && (refs.size() <= 0 || isValidRefChunk(refs, 0))
          && (refs.size() <= 6 || isValidRefChunk(refs, 6))
          && (refs.size() <= 12 || isValidRefChunk(refs, 12))
          && (refs.size() <= 18 || isValidRefChunk(refs, 18))
          && (refs.size() <= 24 || isValidRefChunk(refs, 24));
      }

      function isValidSnapshot(snapshot) {
        return snapshot.keys()
            .hasOnly(['title', 'kind', 'body', 'scriptureRefs', 'occurredAt', 'status', 'tags'])
          && isText(snapshot.title, 1, 120)
          && snapshot.kind in ['dream', 'vision', 'word', 'scripture']
          && isText(snapshot.body, 0, 20000)
          && isCalendarDate(snapshot.occurredAt)
          && snapshot.status in ['needs_prayer', 'in_progress', 'fulfilled']
          && isValidTagList(snapshot.tags)
          && isValidRefList(snapshot.scriptureRefs);
      }

      function isValidShareWrite(share) {
        return canWriteAs(share.sharedBy) && isMember(share.teamId)
          && share.hasCustomBody is bool && isValidSnapshot(share.snapshot);
      }

      // The teamId prefix keeps a deleted id from being reused in another team, which would
      // expose the comments that await cleanup.
      function isValidNewShare(share) {
        return share.keys().hasOnly(['teamId', 'entryId', 'sharedBy', 'audience', 'snapshot',
            'hasCustomBody', 'sharedAt', 'activityAt'])
          && shareId.matches(share.teamId + '_[A-Za-z0-9-]{1,64}')
          && !exists(/databases/$(database)/documents/shareTombstones/$(shareId))
          && isText(share.entryId, 1, 128)
          && share.audience in ['team', 'leaders']
          && share.sharedAt == request.time
          && share.activityAt == request.time;
      }

      function isValidShareChange(share) {
        return share.diff(resource.data).affectedKeys()
            .hasOnly(['snapshot', 'hasCustomBody', 'sharedAt', 'activityAt'])
          && share.sharedAt in [resource.data.sharedAt, request.time]
          && share.activityAt in [resource.data.activityAt, request.time];
      }

      // A missing share is readable and deletable, so that a replayed unshare succeeds.
      function isMissing() {
        return request.auth != null && resource == null;
      }

      allow get: if isMissing() || canReadShare(resource.data);
      allow list: if canReadShare(resource.data);
      allow create: if isValidNewShare(request.resource.data)
        && isValidShareWrite(request.resource.data);
      allow update: if isValidShareChange(request.resource.data)
        && isValidShareWrite(request.resource.data);
      allow delete: if isMissing() || canWriteAs(resource.data.sharedBy);

      function getShare() {
        return get(/databases/$(database)/documents/sharedEntries/$(shareId)).data;
      }

      // An update is a replayed create, whose first acknowledgement was lost.
      function canWriteChild(fields) {
        return canWriteAs(request.resource.data.authorId)
          && (resource == null || isUser(resource.data.authorId))
          && request.resource.data.keys().hasOnly(fields)
          && isMember(getShare().teamId)
          && canReadShare(getShare());
      }

      function canDeleteChild() {
        return isMissing() || canWriteAs(resource.data.authorId);
      }

      match /followUps/{followUpId} {
        allow read: if canReadShare(getShare());
        allow create, update: if canWriteChild(['authorId', 'kind', 'text', 'occurredAt', 'createdAt'])
          && isUser(getShare().sharedBy)
          && request.resource.data.kind in ['note', 'fulfillment']
          && isText(request.resource.data.text, request.resource.data.kind == 'note' ? 1 : 0, 5000)
          && isCalendarDate(request.resource.data.occurredAt)
          && request.resource.data.createdAt is timestamp;
        allow delete: if canDeleteChild();
      }

      match /comments/{commentId} {
        allow read: if canReadShare(getShare());
        allow create, update: if canWriteChild(['authorId', 'text', 'createdAt'])
          && commentId.matches('[A-Za-z0-9-]{1,64}')
          && !exists(/databases/$(database)/documents/sharedEntries/$(shareId)/commentTombstones/$(commentId))
          && isText(request.resource.data.text, 1, 2000)
          && (resource == null || request.resource.data.text == resource.data.text)
          && request.resource.data.createdAt == request.time;
        allow delete: if canDeleteChild();
      }

      match /prayers/{uid} {
        allow read: if canReadShare(getShare());
        allow create, update: if canWriteChild(['authorId', 'createdAt'])
          && isUser(uid)
          && request.resource.data.createdAt == request.time;
        allow delete: if canWriteAs(uid);
      }
    }
  }
}
