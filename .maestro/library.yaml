# Finds a workout despite a typo, saves it, and plays the saved file after a termination.
appId: ${APPLICATION_ID || 'com.example.bluebell'}
---
- runFlow: subflows/sign-in.yaml
- tapOn: Plan
- tapOn: Library
- tapOn: Search workouts
- inputText: meet the wal
- pressKey: Enter
- tapOn: Meet the Wall(, .*Beginner)?
- tapOn: Save for offline
- extendedWaitUntil:
    visible: Saved. Remove from this phone
    timeout: 60000
- runFlow: subflows/open-app.yaml
- tapOn: Plan
- tapOn: Library
- tapOn:
    text: Saved
    above: Search workouts
- tapOn: Meet the Wall.*
- tapOn: Start workout
- extendedWaitUntil:
    visible: 2 of \d+
    timeout: 120000
- tapOn: Close
- tapOn: Continue later
