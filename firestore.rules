rules_version = '2';

// Anything not allowed below is denied. The field checks mirror functions/domain/collections.js, and
// tests/rules derives its cases from that table.
service cloud.firestore {
  match /databases/{database}/documents {
    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isCents(value, min) {
      return isInteger(value, min, 999999999);
    }

    function isEpochMs(value) {
      return isInteger(value, 0, 253402300799999);
    }

    function isId(value) {
      return value is string && value.matches('[^/]{1,128}');
    }

    // join() converts other types to text, so the round trip also proves that every element is a string.
    function isIdList(value, maxLength) {
      return value is list && value.size() <= maxLength
        && (value.size() == 0
          || (value.join('/').split('/') == value && value.join('/').matches('[^/]{1,128}(/[^/]{1,128})*')));
    }

    // timestamp.date() fails on a day that the month lacks.
    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).month() == int(value[5:7]);
    }

    function isColor(value) {
      return value is string && value.matches('#[0-9a-fA-F]{6}');
    }

    function isEntryType(value) {
      return value in ['income', 'expense'];
    }

    // Each validator reads every field that it lists, and reading an absent field denies the write.
    function hasOnlyFields(row, fieldNames) {
      return row.keys().hasOnly(fieldNames.concat(['schemaVersion', 'revision', 'updatedAt', 'deleted']));
    }

    function isPreference(row) {
      return hasOnlyFields(row, ['value']) && isText(row.value, 0, 500);
    }

    function isCategory(row) {
      return hasOnlyFields(row, ['name', 'kind', 'color', 'icon'])
        && isText(row.name, 1, 30)
        && isEntryType(row.kind)
        && isColor(row.color)
        && isText(row.icon, 1, 40);
    }

    function hasEntryFields(row) {
      return isEntryType(row.type)
        && isCents(row.amountCents, 1)
        && isId(row.categoryId)
        && isText(row.note, 0, 200)
        && isEpochMs(row.createdAt);
    }

    function isRecurrenceRule(row) {
      return hasOnlyFields(row, ['type', 'amountCents', 'categoryId', 'note', 'createdAt', 'frequency',
          'dayOfMonth', 'startDate', 'endDate'])
        && hasEntryFields(row)
        && row.frequency in ['weekly', 'monthly', 'yearly']
        && isInteger(row.dayOfMonth, 1, 31)
        && isDate(row.startDate)
        && (row.endDate == null || isDate(row.endDate));
    }

    function isTransaction(row) {
      return hasOnlyFields(row, ['type', 'amountCents', 'categoryId', 'note', 'createdAt', 'date', 'receiptId',
          'isOpeningBalance', 'seriesId', 'recurrenceRuleId', 'installmentNumber', 'installmentCount'])
        && hasEntryFields(row)
        && isDate(row.date)
        && (row.receiptId == null || isId(row.receiptId))
        && row.isOpeningBalance is bool
        && (row.seriesId == null || isId(row.seriesId))
        && (row.recurrenceRuleId == null || isId(row.recurrenceRuleId))
        && (row.installmentNumber == null || isInteger(row.installmentNumber, 1, 420))
        && (row.installmentCount == null || isInteger(row.installmentCount, 1, 420));
    }

    function isInvestment(row) {
      return hasOnlyFields(row, ['name', 'kind', 'currentValueCents', 'valuationDate'])
        && isText(row.name, 1, 60)
        && row.kind in ['savings', 'fixed_income', 'stocks', 'funds', 'other']
        && isCents(row.currentValueCents, 0)
        && isDate(row.valuationDate);
    }

    function isDream(row) {
      return hasOnlyFields(row, ['title', 'targetAmountCents', 'targetDate', 'startDate', 'icon', 'color',
          'isPinned', 'isArchived', 'celebratedAt', 'createdAt'])
        && isText(row.title, 1, 60)
        && isCents(row.targetAmountCents, 1)
        && (row.targetDate == null || isDate(row.targetDate))
        && isDate(row.startDate)
        && isText(row.icon, 1, 40)
        && isColor(row.color)
        && row.isPinned is bool
        && row.isArchived is bool
        && (row.celebratedAt == null || isEpochMs(row.celebratedAt))
        && isEpochMs(row.createdAt);
    }

    function isDreamContribution(row) {
      return hasOnlyFields(row, ['dreamId', 'amountCents', 'date', 'isInitialAmount', 'createdAt'])
        && isId(row.dreamId)
        && isCents(row.amountCents, -999999999)
        && isDate(row.date)
        && row.isInitialAmount is bool
        && isEpochMs(row.createdAt);
    }

    function isShoppingList(row) {
      return hasOnlyFields(row, ['name', 'createdAt']) && isText(row.name, 1, 60) && isEpochMs(row.createdAt);
    }

    function isListItem(row) {
      return hasOnlyFields(row, ['listId', 'label', 'quantity', 'unit', 'checked', 'productId',
          'productRawName', 'excludedProductIds', 'createdAt'])
        && isId(row.listId)
        && isText(row.label, 1, 120)
        && row.quantity is number && row.quantity >= 0.001 && row.quantity <= 9999
        && row.unit in ['un', 'kg', 'l']
        && row.checked is bool
        && (row.productId == null || isId(row.productId))
        && (row.productRawName == null || isText(row.productRawName, 1, 120))
        && isIdList(row.excludedProductIds, 50)
        && isEpochMs(row.createdAt);
    }

    function isStorePreference(row) {
      return hasOnlyFields(row, ['nickname', 'categoryId'])
        && (row.nickname == null || isText(row.nickname, 1, 60))
        && (row.categoryId == null || isId(row.categoryId));
    }

    match /stores/{storeId} {
      allow read: if request.auth != null;
    }

    // No listing: the creation times of these documents would regroup one shopper's receipt.
    match /products/{productId} {
      allow get: if request.auth != null;
    }

    match /pricePoints/{sourceReceiptHash} {
      allow get: if request.auth != null;
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // The Profile is the only document that these rules look up.
      function getProfile() {
        return get(/databases/$(database)/documents/users/$(uid)).data;
      }

      function getProfileAfterCommit() {
        return getAfter(/databases/$(database)/documents/users/$(uid)).data;
      }

      // The same commit increments the collection's revision and stamps the row with the new value.
      function isSyncedWrite(collectionName) {
        let row = request.resource.data;
        return isOwner()
          && getProfile().deletionRequestedAt == null
          && (resource == null || resource.data.deleted == false)
          && row.deleted is bool
          && (!row.deleted || hasOnlyFields(row, []))
          && row.schemaVersion == 1
          && row.updatedAt == request.time
          && row.revision == getProfile().revisions[collectionName] + 1
          && row.revision == getProfileAfterCommit().revisions[collectionName];
      }

      function isTombstone() {
        return request.resource.data.deleted;
      }

      function isUpdateOrHasPaidPlan() {
        return resource != null
          || (getProfile().plan in ['strategist', 'visionary']
            && getProfile().planRenewsAt > request.time.toMillis());
      }

      function isRevisionStep(before, after, collectionName) {
        return after[collectionName] - before[collectionName] in [0, 1];
      }

      function isRevisionsUpdate(before, after) {
        return after.diff(before).affectedKeys().hasOnly(['profile', 'preferences', 'categories',
            'recurrenceRules', 'transactions', 'investments', 'dreams', 'dreamContributions',
            'shoppingLists', 'listItems', 'storePreferences'])
          && isRevisionStep(before, after, 'profile')
          && isRevisionStep(before, after, 'preferences')
          && isRevisionStep(before, after, 'categories')
          && isRevisionStep(before, after, 'recurrenceRules')
          && isRevisionStep(before, after, 'transactions')
          && isRevisionStep(before, after, 'investments')
          && isRevisionStep(before, after, 'dreams')
          && isRevisionStep(before, after, 'dreamContributions')
          && isRevisionStep(before, after, 'shoppingLists')
          && isRevisionStep(before, after, 'listItems')
          && isRevisionStep(before, after, 'storePreferences');
      }

      function isProfileUpdate(before, after) {
        let changedKeys = after.diff(before).affectedKeys();
        return before.deletionRequestedAt == null
          && changedKeys.hasOnly(['displayName', 'availableCapitalCents', 'revision', 'updatedAt',
            'revisions', 'recentPushIds'])
          && isText(after.displayName, 1, 50)
          && isCents(after.availableCapitalCents, 0)
          && isIdList(after.recentPushIds, 50)
          && isRevisionsUpdate(before.revisions, after.revisions)
          && after.revision == after.revisions.profile
          && after.updatedAt in [before.updatedAt, request.time]
          && (after.revision > before.revision || !changedKeys.hasAny(['displayName', 'availableCapitalCents']));
      }

      allow get: if isOwner();
      allow update: if isOwner() && isProfileUpdate(resource.data, request.resource.data);

      match /{collectionName}/{rowId} {
        allow read: if isOwner() && collectionName in ['preferences', 'categories', 'recurrenceRules',
          'transactions', 'investments', 'dreams', 'dreamContributions', 'shoppingLists', 'listItems',
          'storePreferences', 'receipts', 'receiptItems', 'scanPurchases'];
      }

      match /preferences/{rowId} {
        allow create, update: if isSyncedWrite('preferences')
          && (isTombstone() || isPreference(request.resource.data));
      }

      // The two "Other" categories can be neither deleted nor moved to the other kind.
      match /categories/{rowId} {
        allow create, update: if isSyncedWrite('categories')
          && (isTombstone() || isCategory(request.resource.data))
          && (!(rowId in ['other-expense', 'other-income'])
            || (!isTombstone() && rowId == 'other-' + request.resource.data.kind));
      }

      match /recurrenceRules/{rowId} {
        allow create, update: if isSyncedWrite('recurrenceRules')
          && (isTombstone() || isRecurrenceRule(request.resource.data));
      }

      // Only deleteScannedExpenses removes a stored receiptId, so no Receipt is left without an expense.
      match /transactions/{rowId} {
        allow create, update: if isSyncedWrite('transactions')
          && (isTombstone() || isTransaction(request.resource.data))
          && (resource == null || resource.data.receiptId in [null, request.resource.data.get('receiptId', null)]);
      }

      match /investments/{rowId} {
        allow create, update: if isSyncedWrite('investments')
          && (isTombstone() || isInvestment(request.resource.data));
      }

      match /dreams/{rowId} {
        allow create, update: if isSyncedWrite('dreams')
          && (isTombstone() || isDream(request.resource.data));
      }

      match /dreamContributions/{rowId} {
        allow create, update: if isSyncedWrite('dreamContributions')
          && (isTombstone() || isDreamContribution(request.resource.data));
      }

      match /shoppingLists/{rowId} {
        allow create, update: if isSyncedWrite('shoppingLists')
          && (isTombstone() || (isShoppingList(request.resource.data) && isUpdateOrHasPaidPlan()));
      }

      match /listItems/{rowId} {
        allow create, update: if isSyncedWrite('listItems')
          && (isTombstone() || (isListItem(request.resource.data) && isUpdateOrHasPaidPlan()));
      }

      match /storePreferences/{rowId} {
        allow create, update: if isSyncedWrite('storePreferences')
          && (isTombstone() || isStorePreference(request.resource.data));
      }
    }
  }
}
