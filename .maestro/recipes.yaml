# Finds a recipe despite a typo and logs it.
appId: ${APPLICATION_ID || 'com.example.bluebell'}
---
- runFlow: subflows/sign-in.yaml
- tapOn: Food
- tapOn: Recipes
- tapOn: Search by dish or ingredient
- inputText: shakshouka
- pressKey: Enter
- tapOn: Shakshuka with feta(, .*kcal.*)?
- tapOn: Add to log
- tapOn: Dinner
- tapOn: Add to dinner
- assertVisible: Shakshuka with feta added to dinner
