# The core loop: sign-in, Onboarding, day 1 across a termination, and its points. Plays in real time.
appId: ${APPLICATION_ID || 'com.example.bluebell'}
---
- runFlow: subflows/sign-in.yaml
- tapOn: Start
- extendedWaitUntil:
    visible: 3 of \d+
    timeout: 240000
- runFlow: subflows/open-app.yaml
- tapOn: Resume
- extendedWaitUntil:
    visible: Day 1 done!
    timeout: 900000
- assertVisible: .*\+10.*
- scrollUntilVisible:
    element: Just right.*
- tapOn: Just right.*
- tapOn: Done
- assertVisible: .*Done for today.*
- tapOn: 10 points
- scrollUntilVisible:
    element: History
- assertVisible:
    text: .*\+10.*
    below: History
