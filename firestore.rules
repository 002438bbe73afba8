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
  }
}
