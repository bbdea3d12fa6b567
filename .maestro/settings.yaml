# Discards typed input in a sheet, saves a change, and deletes the account.
appId: ${APPLICATION_ID || 'com.example.bluebell'}
---
- runFlow: subflows/sign-in.yaml
- tapOn: Profile and settings
- scrollUntilVisible:
    element: Name(, Member)?
- tapOn: Name(, Member)?
- inputText: ' B'
- tapOn: Close
- tapOn: Discard
- tapOn: Name(, Member)?
- eraseText
- inputText: Test Member
- tapOn: Save
- assertVisible: .*Test Member
- scrollUntilVisible:
    element: Delete account
- tapOn: Delete account
- tapOn: Delete my account
- tapOn: Delete for good
- assertVisible: Your account has been deleted.
