# Logs water, starts a fast that survives a termination, and logs a weight.
appId: ${APPLICATION_ID || 'com.example.bluebell'}
---
- runFlow: subflows/sign-in.yaml
- scrollUntilVisible:
    element: Add 250 ml
    centerElement: true
- tapOn: Add 250 ml
- assertVisible: Water · 0.25 of 2 L

- scrollUntilVisible:
    element:
      id: fasting-card
- tapOn:
    id: fasting-card
- tapOn: Start fast
- tapOn: I understand
- assertVisible: End fast

- runFlow: subflows/open-app.yaml
- scrollUntilVisible:
    element:
      id: progress-card
- assertVisible: .*Ends \d.*
- tapOn:
    id: progress-card
- tapOn: Log weight
- eraseText
- inputText: '69'
- tapOn: Save
- assertVisible: 69 kg logged
