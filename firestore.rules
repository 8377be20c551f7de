rules_version = '2';

// What no rule allows is denied. Cloud Functions use the Admin SDK, which these rules do not limit.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function hasExactFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function hasFields(data, requiredFields, optionalFields) {
      return data.keys().hasAll(requiredFields) && data.keys().hasOnly(requiredFields.concat(optionalFields));
    }

    function isInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isNullOrInRange(value, min, max) {
      return value == null || isInRange(value, min, max);
    }

    function isNullOrNumber(value) {
      return value == null || value is number;
    }

    function isName(value) {
      return value is string && value.size() >= 1 && value.size() <= 30;
    }

    function isColor(value) {
      return value in ['blue', 'pink', 'amber', 'violet', 'green', 'red', 'teal', 'slate'];
    }

    // Download cursors follow `serverUpdatedAt`, so a client must not choose its value.
    function isRecord(data, otherFields, optionalFields) {
      return hasFields(data, otherFields.concat(['deleted', 'createdAt', 'updatedAt', 'serverUpdatedAt']), optionalFields)
        && data.createdAt is number
        && data.updatedAt is number
        && data.serverUpdatedAt == request.time;
    }

    function isTombstone(data) {
      return data.deleted == true && isRecord(data, [], []);
    }

    // A tombstone is final: only a document that is new or not deleted can receive values.
    function isLiveRecord(data, otherFields, optionalFields) {
      return data.deleted == false
        && (resource == null || resource.data.deleted == false)
        && isRecord(data, otherFields, optionalFields);
    }

    function getMemberFields() {
      return [
        'name', 'sex', 'birthDate', 'heightCm', 'colour', 'targetWeightKg', 'sharedWithFriends',
        'goalSetAt', 'goalReachedAt'
      ];
    }

    function getOptionalMemberFields() {
      return ['goalDirection', 'hidesNumbers', 'formula', 'calibration', 'heightSetAt'];
    }

    function hasTimePerMemberField(times) {
      return hasFields(times, getMemberFields(), getOptionalMemberFields())
        && times.name is number
        && times.sex is number
        && times.birthDate is number
        && times.heightCm is number
        && times.colour is number
        && times.targetWeightKg is number
        && times.sharedWithFriends is number
        && times.goalSetAt is number
        && times.goalReachedAt is number;
    }

    function isMember(data) {
      return isLiveRecord(data, getMemberFields().concat(['fieldUpdatedAt']), getOptionalMemberFields())
        && isName(data.name)
        && data.sex in ['male', 'female']
        && data.birthDate.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && isInRange(data.heightCm, 90, 230)
        && isColor(data.colour)
        && isNullOrInRange(data.targetWeightKg, 5, 250)
        && data.sharedWithFriends is bool
        && isNullOrNumber(data.goalSetAt)
        && isNullOrNumber(data.goalReachedAt)
        && data.get('goalDirection', null) in [null, 'lose', 'gain', 'pending']
        && data.get('hidesNumbers', false) is bool
        && data.get('formula', 'standard') in ['standard', 'athlete', 'jebb']
        && (data.get('calibration', null) == null || data.calibration is map)
        && isNullOrNumber(data.get('heightSetAt', null))
        && hasTimePerMemberField(data.fieldUpdatedAt);
    }

    function getMeasurementFields() {
      return [
        'takenAt', 'utcOffsetMinutes', 'weightKg', 'bmi', 'fatPct', 'visceralLevel', 'waterPct',
        'skeletalMusclePct', 'muscleMassKg', 'boneMassKg', 'proteinPct', 'bmrKcal', 'bodyAge'
      ];
    }

    // The ranges repeat METRICS in src/domain/metrics.ts; the rules tests compare the two.
    function hasValidMeasurement(data) {
      return data.takenAt is number
        && isInRange(data.utcOffsetMinutes, -1440, 1440)
        && isInRange(data.weightKg, 5, 250)
        && isInRange(data.bmi, 0.9, 308.6)
        && isNullOrInRange(data.fatPct, 3, 75)
        && isNullOrInRange(data.visceralLevel, 1, 59)
        && isNullOrInRange(data.waterPct, 20, 80)
        && isNullOrInRange(data.skeletalMusclePct, 5, 80)
        && isNullOrInRange(data.muscleMassKg, 1, data.weightKg)
        && isNullOrInRange(data.boneMassKg, 0.1, 10)
        && isNullOrInRange(data.proteinPct, 3, 40)
        && isNullOrInRange(data.bmrKcal, 300, 5000)
        && isNullOrInRange(data.bodyAge, 10, 99);
    }

    function isReading(data) {
      let otherFields = ['source', 'heightCm', 'impedanceOhm', 'formulaVersion', 'syncState'];
      let optionalFields = ['formula', 'calibrationOffsetPct', 'note', 'noteUpdatedAt', 'importSource', 'originalWeighIn'];
      return isLiveRecord(data, getMeasurementFields().concat(otherFields), optionalFields)
        && hasValidMeasurement(data)
        && data.source in ['scale', 'manual']
        && isInRange(data.heightCm, 90, 230)
        && isNullOrInRange(data.impedanceOhm, 1, 1499)
        && isNullOrNumber(data.formulaVersion)
        && data.syncState == 'synced';
    }

    function isLatestReading(data) {
      return hasExactFields(data, getMeasurementFields()) && hasValidMeasurement(data);
    }

    // Rules cannot iterate over a list, so the reader validates the entries of `dailyWeights`.
    function isSummary(data) {
      return hasExactFields(data, ['name', 'colour', 'latestReading', 'dailyWeights'])
        && isName(data.name)
        && isColor(data.colour)
        && (data.latestReading == null || isLatestReading(data.latestReading))
        && data.dailyWeights is list
        && data.dailyWeights.size() <= 365;
    }

    match /accounts/{accountId} {
      function isOwner() {
        return isSignedIn() && request.auth.uid == accountId;
      }

      // An ID token stays valid for up to an hour after its account was deleted.
      function isOwnerOfExistingAccount() {
        return isOwner() && exists(/databases/$(database)/documents/accounts/$(accountId));
      }

      function isAcceptedFriend() {
        let uid = request.auth.uid;
        let friendshipId = uid < accountId ? uid + '_' + accountId : accountId + '_' + uid;
        let friendshipPath = /databases/$(database)/documents/friendships/$(friendshipId);
        return exists(friendshipPath) && get(friendshipPath).data.status == 'accepted';
      }

      function getMemberPath(memberId) {
        return /databases/$(database)/documents/accounts/$(accountId)/members/$(memberId);
      }

      function getSummaryPath(memberId) {
        return /databases/$(database)/documents/accounts/$(accountId)/memberSummaries/$(memberId);
      }

      function isShared(member) {
        return member.get('sharedWithFriends', false) == true;
      }

      allow get: if isOwner();
      allow update: if isOwner()
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName'])
        && isName(request.resource.data.displayName);

      match /members/{memberId} {
        allow read: if isOwner();
        allow create, update: if isOwnerOfExistingAccount()
          && (isTombstone(request.resource.data) || isMember(request.resource.data))
          && (isShared(request.resource.data) || !existsAfter(getSummaryPath(memberId)));

        match /readings/{readingId} {
          allow read: if isOwner();
          allow create, update: if isOwnerOfExistingAccount()
            && get(getMemberPath(memberId)).data.deleted == false
            && (isTombstone(request.resource.data) || isReading(request.resource.data));
        }
      }

      match /memberSummaries/{memberId} {
        allow read: if isOwner() || (isSignedIn() && isAcceptedFriend());
        allow create, update: if isOwnerOfExistingAccount()
          && isShared(getAfter(getMemberPath(memberId)).data)
          && isSummary(request.resource.data);
        allow delete: if isOwner();
      }
    }

    match /friendCodes/{code} {
      allow get: if isSignedIn();
    }

    match /friendships/{friendshipId} {
      allow read: if isSignedIn()
        && (resource.data.requesterId == request.auth.uid || resource.data.addresseeId == request.auth.uid);
    }
  }
}
