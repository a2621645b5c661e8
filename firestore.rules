rules_version = '2';

// A client writes only its own user documents. Every other write goes through a Cloud Function.
// The read table is the one in src/domain/library.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    match /users/{userId} {
      function isValidProfile(profile) {
        return profile.keys().hasOnly(
            ['displayName', 'signUpIntent', 'theme', 'language', 'noticesReadAtMs'])
          && profile.get('displayName', '') is string
          && profile.get('displayName', '').size() <= 80
          && profile.get('signUpIntent', 'owner') in ['owner', 'manager']
          && profile.get('theme', 'system') in ['light', 'dark', 'system']
          && profile.get('language', 'system') in ['en', 'hi', 'system']
          && profile.get('noticesReadAtMs', 0) is int;
      }

      allow get: if isUser(userId);
      allow create, update: if isUser(userId) && isValidProfile(request.resource.data);

      match /dashboardPrefs/{libraryId} {
        function isValidCard(card) {
          return card.keys().hasOnly(['key', 'isVisible'])
            && card.key in ['today', 'followUp', 'seats', 'students', 'fees', 'profit']
            && card.isVisible is bool;
        }

        function isValidCardAt(cards, index) {
          return cards.size() <= index || isValidCard(cards[index]);
        }

        // Rules have no loop, so each index is listed.
        function isValidPrefs(prefs) {
          return prefs.keys().hasOnly(['cards'])
            && prefs.cards is list
            && prefs.cards.size() <= 6
            && isValidCardAt(prefs.cards, 0)
            && isValidCardAt(prefs.cards, 1)
            && isValidCardAt(prefs.cards, 2)
            && isValidCardAt(prefs.cards, 3)
            && isValidCardAt(prefs.cards, 4)
            && isValidCardAt(prefs.cards, 5);
        }

        allow get: if isUser(userId);
        allow create, update: if isUser(userId) && isValidPrefs(request.resource.data);
      }

      match /deletedLibraries/{libraryId} {
        allow list, delete: if isUser(userId);
      }
    }

    match /entitlements/{userId} {
      allow get: if isUser(userId);
    }

    match /notices/{noticeId} {
      allow read: if isSignedIn();
    }

    match /subscriptionPlans/{planId} {
      allow read: if isSignedIn();
    }

    // The Library Picker's collection-group query.
    match /{parentPath=**}/members/{memberId} {
      allow list: if isUser(resource.data.userId);
    }

    match /libraries/{libraryId} {
      // Access depends on the member document alone, because the library changes on every write.
      function getMember() {
        return get(/databases/$(database)/documents/libraries/$(libraryId)/members/$(request.auth.uid)).data;
      }

      function isActiveMember() {
        return isSignedIn() && getMember().status == 'active';
      }

      function isOwner() {
        return isActiveMember() && getMember().role == 'owner';
      }

      function hasAnyPermission(permissions) {
        return isOwner() || (isActiveMember() && getMember().permissions.hasAny(permissions));
      }

      allow get: if isActiveMember();

      // A phone learns of a revocation or a deleted library by reading its own member document,
      // so that read does not depend on the document's content or existence.
      match /members/{userId} {
        allow get: if isUser(userId);
      }

      match /{collectionName}/{documentId} {
        allow read: if collectionName in ['members', 'invites', 'mutations', 'rejectedPayments', 'reviewItems']
          && isOwner();
        allow read: if collectionName in ['shifts', 'seats', 'rooms', 'plans', 'templates']
          && isActiveMember();
        allow read: if collectionName == 'enquiries'
          && hasAnyPermission(['students']);
        allow read: if collectionName in ['students', 'memberships', 'lockers', 'attendance']
          && hasAnyPermission(['students', 'fees', 'seats', 'reports', 'finance_view']);
        allow read: if collectionName in ['invoices', 'payments']
          && hasAnyPermission(['fees', 'finance_view']);
        allow read: if collectionName in ['expenses', 'deletedExpenses', 'monthlyBills']
          && hasAnyPermission(['expenses', 'finance_view']);
        allow read: if collectionName == 'closings'
          && hasAnyPermission(['finance_view']);
        allow read: if collectionName == 'closings'
          && isActiveMember() && isUser(resource.data.closedBy);
        allow read: if collectionName == 'rejectedPayments'
          && isActiveMember() && isUser(resource.data.recordedBy);
      }
    }
  }
}
