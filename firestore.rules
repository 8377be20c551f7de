rules_version = '2';

// What no rule allows is denied. Cloud Functions use the Admin SDK, which these rules do not limit.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function getStoredData() {
      return resource == null ? {} : resource.data;
    }

    function hasExactFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    // A write keeps a stored field that these rules do not know, but cannot add or change one.
    function hasFields(data, requiredFields, optionalFields) {
      let writtenFields = data.keys().toSet().difference(data.diff(getStoredData()).unchangedKeys());
      return data.keys().hasAll(requiredFields) && writtenFields.hasOnly(requiredFields.concat(optionalFields));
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

    // One line with at least one character that is not white space.
    function isName(value) {
      return value is string
        && value.size() <= 30
        && value.matches('[^\\n\\r\\x{2028}\\x{2029}]+')
        && !value.matches('[\\s\\p{Z}]+');
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isFormula(value) {
      return value in ['standard', 'athlete', 'jebb'];
    }

    function isColor(value) {
      return value in ['blue', 'pink', 'amber', 'violet', 'green', 'red', 'teal', 'slate'];
    }

    function getRecordFields() {
      return ['deleted', 'createdAt', 'updatedAt', 'serverUpdatedAt'];
    }

    // Download cursors follow `serverUpdatedAt`, so a client must not choose its value.
    function hasRecordTimes(data) {
      return data.createdAt is number && data.updatedAt is number && data.serverUpdatedAt == request.time;
    }

    function isTombstone(data) {
      return data.deleted == true && hasExactFields(data, getRecordFields()) && hasRecordTimes(data);
    }

    // A tombstone is final: only a document that is new or not deleted can receive values.
    // Release 1.0 does not write the `optionalFields`.
    function isLiveRecord(data, requiredFields, optionalFields) {
      return data.deleted == false
        && getStoredData().get('deleted', false) == false
        && hasFields(data, requiredFields.concat(getRecordFields()), optionalFields)
        && hasRecordTimes(data);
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

    function isNullOrCalibration(value) {
      return value == null
        || (hasExactFields(value, ['date', 'fatPct', 'weightKg', 'impedanceOhm'])
          && isDate(value.date)
          && isInRange(value.fatPct, 3, 75)
          && isInRange(value.weightKg, 5, 250)
          && isInRange(value.impedanceOhm, 1, 1499));
    }

    // A stored name is not checked again, so that one from release 1.0 cannot block other edits.
    function isMember(data) {
      return isLiveRecord(
          data,
          getMemberFields().concat(['fieldUpdatedAt']),
          getOptionalMemberFields().concat(['seenSharingUpdatedAt'])
        )
        && ((resource != null && data.name == resource.data.name) || isName(data.name))
        && data.sex in ['male', 'female']
        && isDate(data.birthDate)
        && isInRange(data.heightCm, 90, 230)
        && isColor(data.colour)
        && isNullOrInRange(data.targetWeightKg, 5, 250)
        && data.sharedWithFriends is bool
        && isNullOrNumber(data.goalSetAt)
        && isNullOrNumber(data.goalReachedAt)
        && data.get('goalDirection', null) in [null, 'lose', 'gain', 'pending']
        && data.get('hidesNumbers', false) is bool
        && isFormula(data.get('formula', 'standard'))
        && isNullOrCalibration(data.get('calibration', null))
        && isNullOrNumber(data.get('heightSetAt', null))
        && isNullOrNumber(data.get('seenSharingUpdatedAt', null));
    }

    // A comparison with anything but a number is an error, which denies the write.
    // Release 1.0 resets `goalReachedAt` with an older time when it uploads a later goal.
    function hasNoOlderTime(times, stored) {
      return times.name >= stored.get('name', 0)
        && times.sex >= stored.get('sex', 0)
        && times.birthDate >= stored.get('birthDate', 0)
        && times.heightCm >= stored.get('heightCm', 0)
        && times.colour >= stored.get('colour', 0)
        && times.targetWeightKg >= stored.get('targetWeightKg', 0)
        && times.sharedWithFriends >= stored.get('sharedWithFriends', 0)
        && times.goalSetAt >= stored.get('goalSetAt', 0)
        && times.goalReachedAt >= (times.goalSetAt > stored.get('goalSetAt', 0) ? 0 : stored.get('goalReachedAt', 0))
        && times.get('goalDirection', 0) >= stored.get('goalDirection', 0)
        && times.get('hidesNumbers', 0) >= stored.get('hidesNumbers', 0)
        && times.get('formula', 0) >= stored.get('formula', 0)
        && times.get('calibration', 0) >= stored.get('calibration', 0)
        && times.get('heightSetAt', 0) >= stored.get('heightSetAt', 0);
    }

    // The SDK resends old writes, so no edit time may decrease, and a changed field needs a later one.
    function isCurrentMemberEdit(data, stored) {
      let fields = getMemberFields().concat(getOptionalMemberFields());
      let storedTimes = stored.get('fieldUpdatedAt', {});
      let editedFields = data.fieldUpdatedAt.diff(storedTimes).affectedKeys();
      return editedFields.hasOnly(fields)
        && editedFields.hasAll(data.diff(stored).affectedKeys().intersection(fields.toSet()))
        && hasNoOlderTime(data.fieldUpdatedAt, storedTimes);
    }

    // An edit time more than a day ahead comes from a wrong clock and does not order the edit.
    // It turns sharing on only if the phone had downloaded the value that it replaces.
    function isUnorderedShare(data, stored) {
      return data.sharedWithFriends
        && stored.get('sharedWithFriends', true) == false
        && data.fieldUpdatedAt.sharedWithFriends > (request.time + duration.value(1, 'd')).toMillis()
        && !(data.get('seenSharingUpdatedAt', null) in [null, stored.fieldUpdatedAt.sharedWithFriends]);
    }

    function isMemberEdit(data, stored) {
      return isMember(data) && isCurrentMemberEdit(data, stored) && !isUnorderedShare(data, stored);
    }

    function getMeasurementFields() {
      return [
        'takenAt', 'utcOffsetMinutes', 'weightKg', 'bmi', 'fatPct', 'visceralLevel', 'waterPct',
        'skeletalMusclePct', 'muscleMassKg', 'boneMassKg', 'proteinPct', 'bmrKcal', 'bodyAge'
      ];
    }

    // The ranges repeat METRICS in src/domain/metrics/metrics.ts; the rules tests compare the two.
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

    function isNullOrNote(value) {
      return value == null || (value is string && value.size() <= 200);
    }

    function isNullOrWeighIn(value) {
      return value == null
        || (hasExactFields(value, ['takenAt', 'utcOffsetMinutes', 'weightKg'])
          && value.takenAt is number
          && isInRange(value.utcOffsetMinutes, -1440, 1440)
          && isInRange(value.weightKg, 5, 250));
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
        && (data.get('formula', null) == null || isFormula(data.formula))
        && isNullOrInRange(data.get('calibrationOffsetPct', null), -100, 100)
        && isNullOrNote(data.get('note', null))
        && data.get('importSource', null) in [null, 'file', 'appleHealth', 'healthConnect']
        && isNullOrWeighIn(data.get('originalWeighIn', null))
        && data.syncState == 'synced';
    }

    function hasCurrentValues(data, stored) {
      return resource == null
        || data.updatedAt > stored.updatedAt
        || (data.updatedAt == stored.updatedAt && !data.diff(stored).affectedKeys().hasAny(getMeasurementFields()));
    }

    function getNoteTime(data) {
      return data.get('noteUpdatedAt', null) == null ? 0 : data.noteUpdatedAt;
    }

    // Release 1.0 replaces a reading without its note. A phone that has the note then uploads it again.
    function hasCurrentNote(data, stored) {
      let time = getNoteTime(data);
      let storedTime = getNoteTime(stored);
      return !data.keys().hasAny(['note', 'noteUpdatedAt'])
        || time > storedTime
        || (time == storedTime && data.note == stored.get('note', null));
    }

    function isReadingEdit(data, stored) {
      return isReading(data) && hasCurrentValues(data, stored) && hasCurrentNote(data, stored);
    }

    // The bounds of `takenAt` and `day` are the years 1900 and 2100.
    function isLatestReading(data) {
      return hasExactFields(data, getMeasurementFields())
        && hasValidMeasurement(data)
        && isInRange(data.takenAt, -2208988800000, 4102444800000);
    }

    function isDailyWeight(data) {
      return hasExactFields(data, ['day', 'weightKg'])
        && isInRange(data.day, -25567, 47482)
        && isInRange(data.weightKg, 5, 250);
    }

    // Rules cannot iterate over a list, so they check its ends and the reader checks every entry.
    function isDailyWeightList(value) {
      return value is list
        && value.size() <= 365
        && (value.size() == 0 || (isDailyWeight(value[0]) && isDailyWeight(value[value.size() - 1])));
    }

    function isSummary(data) {
      return hasFields(data, ['name', 'colour', 'latestReading', 'dailyWeights'], ['readingsUpdatedAt'])
        && (data.latestReading == null || isLatestReading(data.latestReading))
        && isDailyWeightList(data.dailyWeights);
    }

    // Release 1.0 does not write `readingsUpdatedAt`.
    function isCurrentSummary(data, member) {
      return data.name == member.name
        && data.colour == member.colour
        && (!('readingsUpdatedAt' in data)
          || isInRange(
            data.readingsUpdatedAt,
            getStoredData().get('readingsUpdatedAt', 0),
            (request.time + duration.value(1, 'm')).toMillis()
          ));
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
          && (isTombstone(request.resource.data) || isMemberEdit(request.resource.data, getStoredData()))
          && (isShared(request.resource.data) || !existsAfter(getSummaryPath(memberId)));

        match /readings/{readingId} {
          allow read: if isOwner();
          allow create, update: if isOwnerOfExistingAccount()
            && get(getMemberPath(memberId)).data.deleted == false
            && (isTombstone(request.resource.data) || isReadingEdit(request.resource.data, getStoredData()));
        }
      }

      match /memberSummaries/{memberId} {
        allow read: if isOwner() || (isSignedIn() && isAcceptedFriend());
        allow create, update: if isOwnerOfExistingAccount()
          && isShared(getAfter(getMemberPath(memberId)).data)
          && isSummary(request.resource.data)
          && isCurrentSummary(request.resource.data, getAfter(getMemberPath(memberId)).data);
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
