# Logs a food by search, deletes and restores it, then photographs a meal.
appId: ${APPLICATION_ID || 'com.example.bluebell'}
---
- runFlow: subflows/sign-in.yaml
- tapOn: Food
- tapOn: Add to breakfast
- tapOn: Search for a food or drink
- inputText: bananna
- tapOn: Add Banana
- assertVisible: Banana added to breakfast
- tapOn: Done

- swipe:
    from:
      text: Banana, 1 medium.*
    direction: LEFT
- tapOn: Delete Banana
- tapOn: Undo
- assertVisible: Banana, 1 medium.*

# Point the camera at a wall. A simulator has no camera, so this part needs a phone or an Android emulator.
- tapOn: Snap meal
- tapOn:
    text: Take photo
    enabled: true
- extendedWaitUntil:
    visible: Couldn't recognise this meal
    timeout: 25000
- tapOn: What did you have\?
- inputText: Vegetable soup
- pressKey: Enter
- inputText: '180'
- tapOn: Save to .*
- scrollUntilVisible:
    element: Vegetable soup, From a photo.*
