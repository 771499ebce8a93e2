// The device's position is absent: the server uses it for one request and does not store it.
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'PurchaseHistory',
  'OtherFinancialInfo',
  'OtherUserContent',
];

// Apple's "required reason" APIs that React Native and the native modules call.
const REASON_BY_API_CATEGORY = {
  DiskSpace: 'E174.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  UserDefaults: 'CA92.1',
};

/** The contents of the iOS app's PrivacyInfo.xcprivacy. */
export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASON_BY_API_CATEGORY).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};
