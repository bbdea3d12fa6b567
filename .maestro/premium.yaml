# Meets the Paywall on day 4 and subscribes through the development entry's fake store.
appId: ${APPLICATION_ID || 'com.example.bluebell'}
---
- runFlow: subflows/sign-in.yaml
- tapOn: Plan
- tapOn: Day 4, needs Premium
- tapOn: Subscribe
- assertVisible: Everything is unlocked
- tapOn: Continue
- assertVisible: Day 4, not reached yet
- tapOn: Packages
- assertVisible: .*Included with Premium
