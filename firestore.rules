rules_version = '2';

// The app writes only what its user owns and that is worth nothing. Everything else is written by
// the server, and a path with no match here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function record(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // A phone code ends in a custom token. Any other way into Firebase Auth counts as signed out.
    function signedIn() {
      return request.auth != null
        && request.auth.token.firebase.sign_in_provider in ['custom', 'google.com'];
    }

    function isSelf(uid) {
      return signedIn() && request.auth.uid == uid;
    }

    // A token outlives a removed role or a deletion request by up to an hour, so ask the profile.
    function inGoodStanding() {
      return record('users', request.auth.uid).get('deletionRequestedAt', null) == null;
    }

    function isActive(uid) {
      return isSelf(uid) && inGoodStanding();
    }

    function hasRole(role) {
      return signedIn()
        && request.auth.token.get('role', null) == role
        && record('users', request.auth.uid).role == role
        && inGoodStanding();
    }

    function isOwner() {
      return isActive(resource.data.userId);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /users/{uid} {
      function validPreferences(user) {
        return user.theme in ['system', 'light', 'dark']
          && user.notifPrefs.keys().hasOnly(['delivery', 'promo', 'account'])
          && user.notifPrefs.delivery is bool
          && user.notifPrefs.promo is bool
          && user.notifPrefs.account is bool
          && user.get('jainOnly', false) is bool
          && validAllergens(user.get('avoid', []));
      }

      function validAllergens(avoid) {
        return avoid is list
          && avoid.size() <= 7
          && avoid.hasOnly(['gluten', 'milk', 'nuts', 'soy', 'sulphites', 'sesame', 'mustard']);
      }

      allow get: if isSelf(uid);
      allow update: if isActive(uid)
        && changesOnly(['theme', 'notifPrefs', 'avoid', 'jainOnly'])
        && validPreferences(request.resource.data);
    }

    // The catalogue.
    match /menuItems/{id} { allow read: if signedIn(); }
    match /menuDays/{id} { allow read: if signedIn(); }
    match /fruitFacts/{id} { allow read: if signedIn(); }
    match /passProducts/{id} { allow read: if signedIn(); }
    match /timeSlots/{id} { allow read: if signedIn(); }
    match /slotLoads/{id} { allow read: if signedIn(); }
    match /closedDays/{id} { allow read: if signedIn(); }
    match /settings/{id} { allow read: if signedIn(); }

    // A customer's own.
    match /addresses/{id} { allow read: if isOwner(); }
    match /passes/{id} { allow read: if isOwner(); }
    match /creditEntries/{id} { allow read: if isOwner(); }
    match /schedules/{id} { allow read: if isOwner(); }
    match /invoices/{id} { allow read: if isOwner(); }
    match /invoiceFiles/{id} { allow read: if isOwner(); }
    match /creditNotes/{id} { allow read: if isOwner(); }
    match /dataRequests/{id} { allow read: if isOwner(); }
    match /exportParts/{id} { allow get: if isOwner(); }

    match /notifications/{id} {
      allow read: if isOwner();
      allow update: if isOwner() && changesOnly(['read']) && request.resource.data.read is bool;
    }

    match /payments/{id} {
      allow read: if isOwner() || (hasRole('kitchen') && resource.data.needsReview == true);
    }

    match /reports/{id} {
      allow read: if isOwner() || hasRole('kitchen');
    }

    function isRiderOf(delivery) {
      return hasRole('rider') && delivery.riderId == request.auth.uid;
    }

    match /deliveries/{id} {
      allow read: if isOwner() || hasRole('kitchen');
      allow read: if isRiderOf(resource.data)
        && resource.data.status in ['scheduled', 'preparing', 'packed', 'out_for_delivery'];
    }

    // While a delivery is out, its rider writes where they are, and only its customer may look.
    match /riderLocations/{deliveryId} {
      function delivery() {
        return record('deliveries', deliveryId);
      }

      function isBetween(value, least, most) {
        return value is number && value >= least && value <= most;
      }

      function validPosition(position) {
        return position.keys().hasOnly(['deliveryId', 'lat', 'lng', 'at', 'otherDrops'])
          && position.deliveryId == deliveryId
          && isBetween(position.lat, -90, 90)
          && isBetween(position.lng, -180, 180)
          && position.get('otherDrops', 0) is int
          && isBetween(position.get('otherDrops', 0), 0, 5000)
          && position.at is timestamp
          && position.at <= request.time + duration.value(10, 's');
      }

      allow get: if isActive(delivery().userId) && delivery().status == 'out_for_delivery';
      allow create, update: if isRiderOf(delivery())
        && delivery().status == 'out_for_delivery'
        && validPosition(request.resource.data);
    }

    // The kitchen's own.
    match /announcements/{id} { allow read: if hasRole('kitchen'); }
    match /coupons/{id} { allow read: if hasRole('kitchen'); }
    match /dishRatings/{id} { allow read: if hasRole('kitchen'); }
  }
}
