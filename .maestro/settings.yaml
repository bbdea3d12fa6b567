# Discards typed input in a sheet, saves a change, and deletes the account.
appId: ${APPLICATION_ID || 'com.example.bluebell'}
---
- runFlow: subflows/sign-in.yaml
- tapOn: Profile and settings
- scrollUntilVisible:
    element: Name(, Ada)?
- tapOn: Name(, Ada)?
- inputText: ' Lovelace'
- tapOn: Close
- tapOn: Discard
- tapOn: Name(, Ada)?
- eraseText
- inputText: Grace
- tapOn: Save
- assertVisible: .*Grace
- scrollUntilVisible:
    element: Delete account
- tapOn: Delete account
- tapOn: Delete my account
- tapOn: Delete for good
- assertVisible: Your account has been deleted.
