# Records a free walk across a termination, and shares it.
appId: ${APPLICATION_ID || 'com.example.bluebell'}
---
- runFlow: subflows/sign-in.yaml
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
- runFlow: subflows/open-app.yaml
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
