# Starts the development build on the bundle of `npm run dev`, without the launcher or the dev menu.
appId: ${APPLICATION_ID || 'com.example.bluebell'}
---
- stopApp
- openLink: exp+bluebell://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081%3FdisableOnboarding%3D1&disableAutoLaunch=1&disableFab=1
# iOS asks before it opens a link for the first time.
- runFlow:
    when:
      visible: Open in .*
    commands:
      - tapOn: Open
- extendedWaitUntil:
    visible: Dev panel
    timeout: 120000
