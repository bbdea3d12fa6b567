# Records a free walk across a termination, and shares it. Needs a signed-in member who uses metric units.
appId: ${APPLICATION_ID || 'com.example.bluebell'}
---
- launchApp:
    permissions:
      all: allow
- setLocation:
    latitude: 51.45
    longitude: -0.97
- tapOn: Walk
- tapOn: Start walking
- assertVisible: Free walk
# 3 m/s is under the 12 km/h limit for points. Each leg is about 610 m.
- travel:
    points: ['51.4500,-0.97', '51.4555,-0.97']
    speed: 3
- stopApp
- launchApp
- tapOn: Walk in progress.*
- travel:
    points: ['51.4555,-0.97', '51.4610,-0.97']
    speed: 3
- tapOn: Finish
- tapOn: Finish and save
- assertVisible: Walk complete
- assertVisible: \+5 points
- tapOn: Share
- assertNotVisible: Couldn't make the picture.*
